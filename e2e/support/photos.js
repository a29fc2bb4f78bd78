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

/** Returns a horizontal strip of a scene, enlarged to 6000×1200 by the page's canvas. */
async function buildPanoramaFile(page, scene) {
  const dataUrl = await page.evaluate(
    async (base64) => {
      const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
      await image.decode();
      const canvas = Object.assign(document.createElement("canvas"), { width: 6000, height: 1200 });
      const height = (image.height * canvas.width) / image.width;
      canvas
        .getContext("2d")
        .drawImage(image, 0, (canvas.height - height) / 2, canvas.width, height);
      return canvas.toDataURL("image/jpeg");
    },
    fs.readFileSync(getScenePath(scene), "base64")
  );
  const buffer = Buffer.from(dataUrl.split(",")[1], "base64");
  return { name: "panorama.jpg", mimeType: "image/jpeg", buffer };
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

module.exports = {
  POSITIONS,
  buildPhotoFile,
  buildPanoramaFile,
  truncatePhotoFile,
  choosePhotos,
  fillPhotoStorage
};
