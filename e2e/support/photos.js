const fs = require("node:fs");

const piexif = require("piexifjs");

const { getScenePath } = require("./scenes");

const { ExifIFD, GPSHelper, GPSIFD, ImageIFD } = piexif;

/** Positions that the browser's geocoder stand-in can name, as [latitude, longitude]. */
const POSITIONS = { enoshima: [35.3, 139.48], zushi: [35.29, 139.573], roppongi: [35.66, 139.73] };

function buildGpsTags([latitude, longitude]) {
  return {
    [GPSIFD.GPSLatitudeRef]: "N",
    [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(latitude),
    [GPSIFD.GPSLongitudeRef]: "E",
    [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(longitude)
  };
}

/** Returns a scene as a camera would store it. takenAt has the EXIF form "2025:08:15 19:30:00". */
function buildPhotoFile(scene, { takenAt, position, orientation = 1 } = {}) {
  const exif = piexif.dump({
    "0th": { [ImageIFD.Orientation]: orientation },
    ...(takenAt && { Exif: { [ExifIFD.DateTimeOriginal]: takenAt } }),
    ...(position && { GPS: buildGpsTags(position) })
  });
  const jpeg = piexif.insert(exif, fs.readFileSync(getScenePath(scene), "binary"));
  return { name: `${scene}.jpg`, mimeType: "image/jpeg", buffer: Buffer.from(jpeg, "binary") };
}

function truncatePhotoFile(file) {
  return { ...file, buffer: file.buffer.subarray(0, file.buffer.length / 2) };
}

/** Clicks the button that opens the photo picker and selects files. */
async function choosePhotos(page, files, buttonName = "写真をえらぶ") {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName, exact: true }).click();
  await (await fileChooser).setFiles(files);
}

/** Stores photoCount photos in account, four to an entry. */
async function fillPhotoStorage(account, photoCount) {
  for (let remainingCount = photoCount; remainingCount > 0; remainingCount -= 4) {
    const scenes = Array(Math.min(remainingCount, 4)).fill("ramen");
    await account.createEntry({ scenes, occurredAt: "2024-01-01T03:00:00Z" });
  }
}

module.exports = { POSITIONS, buildPhotoFile, truncatePhotoFile, choosePhotos, fillPhotoStorage };
