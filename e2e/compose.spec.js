const { formatInTimeZone } = require("date-fns-tz");
const { subDays } = require("date-fns");
const ExifReader = require("exifreader");

const { test, expect } = require("./support/fixtures");
const { POSITIONS, buildPhotoFile, choosePhotos, fillPhotoStorage } = require("./support/photos");

const FOUR_SCENES = ["beach-sunset", "shaved-ice-by-the-sea", "cafe-latte", "ramen"];

const buildPhotoFiles = (count) =>
  FOUR_SCENES.slice(0, count).map((scene) => buildPhotoFile(scene));
const getButton = (page, name) => page.getByRole("button", { name, exact: true });
const getPhotoSlots = (page) => page.getByRole("button", { name: /^\d枚目の写真$/ });
const getNoteField = (page) => page.getByRole("textbox", { name: "ひとこと" });

async function waitForUploadedEntry(account, photoCount) {
  await expect
    .poll(async () => (await account.listEntries())[0]?.uploadedPhotos.length)
    .toBe(photoCount);
  return (await account.listEntries())[0];
}

test(
  "a photo and a note appear at the top and get AI tags",
  { tag: "@acceptance" },
  async ({ page, openApp }) => {
    await openApp();

    await getButton(page, "ひとこまをのこす").click();
    await choosePhotos(page, [buildPhotoFile("shaved-ice-by-the-sea")]);
    await getNoteField(page).fill("海でかき氷");
    await getButton(page, "保存").click();

    const firstCard = page.getByRole("article").first();
    await expect(firstCard).toContainText("海でかき氷");
    await expect(firstCard).toContainText("#海", { timeout: 30_000 });
  }
);

test("a fifth photo is refused", { tag: "@acceptance" }, async ({ page, openApp }) => {
  await openApp("/compose");
  await getButton(page, "写真を追加").click();
  await choosePhotos(page, buildPhotoFiles(4), "ライブラリから");
  await expect(getPhotoSlots(page)).toHaveCount(4);

  await getButton(page, "写真を追加").click();

  await expect(page.getByText("写真は4枚までです")).toBeVisible();
  await expect(getPhotoSlots(page)).toHaveCount(4);
});

test(
  "at 99 photos, one of two is added and the paywall is offered",
  { tag: "@acceptance" },
  async ({ page, account, openApp }) => {
    await fillPhotoStorage(account, 99);
    await openApp();
    await expect(page.getByRole("article").first()).toBeVisible();
    await getButton(page, "ひとこまをのこす").click();

    await choosePhotos(page, buildPhotoFiles(2));
    await getButton(page, "ひとこま プラスを見る").click();

    await expect(page.getByRole("heading", { name: "ひとこま プラス" })).toBeVisible();
    await getButton(page, "とじる").click();
    await getButton(page, "保存").click();
    await expect
      .poll(() => account.sendRequest("GET", "/account"))
      .toMatchObject({ photoCount: 100 });
    expect((await account.listEntries()).flatMap((entry) => entry.photoIds)).toHaveLength(100);
  }
);

test(
  "changing the date to last week moves the card to that day",
  { tag: "@acceptance" },
  async ({ page, account, openApp }) => {
    await account.createEntry({ note: "おとといの散歩", occurredAt: subDays(new Date(), 2) });
    await account.createEntry({ note: "海でかき氷" });
    const [year, month, day] = formatInTimeZone(
      subDays(new Date(), 7),
      "Asia/Tokyo",
      "y M d"
    ).split(" ");
    await openApp();
    await page.getByRole("button", { name: /海でかき氷/ }).click();
    await getButton(page, "編集").click();

    await page.getByRole("button", { name: /^日付/ }).click();
    for (const [name, value] of Object.entries({ 年: year, 月: month, 日: day })) {
      await page.getByRole("combobox", { name }).selectOption(value);
    }
    await getButton(page, "この日時にする").click();
    await getButton(page, "保存").click();

    const dayHeading = page.getByRole("heading", { name: `${year}年${month}月${day}日` });
    const getCard = (note) => page.getByRole("article").filter({ hasText: note });
    const getTop = async (locator) => (await locator.boundingBox()).y;
    await expect(async () => {
      expect(await getTop(dayHeading)).toBeGreaterThan(await getTop(getCard("おとといの散歩")));
      expect(await getTop(getCard("海でかき氷"))).toBeGreaterThan(await getTop(dayHeading));
    }).toPass();
  }
);

test("a rotated photo with GPS data is uploaded upright, with only its time and place name", async ({
  page,
  request,
  account,
  openApp
}) => {
  const metadata = { orientation: 6, takenAt: "2025:08:15 19:30:00", position: POSITIONS.enoshima };
  await openApp("/compose");

  await choosePhotos(page, [buildPhotoFile("beach-sunset", metadata)]);
  await expect(page.getByText("神奈川県 藤沢市 江の島")).toBeVisible();
  await getButton(page, "保存").click();

  const entry = await waitForUploadedEntry(account, 1);
  const { url } = await account.sendRequest("GET", `/photos/${entry.photoIds[0]}`);
  const headers = { Authorization: `Bearer ${account.session.access_token}` };
  const tags = ExifReader.load(await (await request.get(url, { headers })).body());
  expect(entry).toMatchObject({
    placeName: "神奈川県 藤沢市 江の島",
    uploadedPhotos: [{ width: 900, height: 1200 }]
  });
  expect(new Date(entry.occurredAt)).toEqual(new Date("2025-08-15T19:30:00+09:00"));
  expect(tags).not.toHaveProperty("GPSLatitude");
});

test("dragging a photo to the front makes it the cover", async ({ page, openApp }) => {
  await openApp("/compose");
  await choosePhotos(page, buildPhotoFiles(2));
  const [firstSlot, secondSlot] = [0, 1].map((index) => getPhotoSlots(page).nth(index));
  const draggedSource = await secondSlot.locator("img").getAttribute("src");
  const { x, y, width, height } = await firstSlot.boundingBox();

  await secondSlot.hover();
  await page.mouse.down();
  await expect.poll(async () => (await secondSlot.boundingBox()).width).toBeGreaterThan(width);
  await page.mouse.move(x, y + height / 2, { steps: 20 });
  await page.mouse.up();

  await expect(getButton(page, "1枚目の写真").locator("img")).toHaveAttribute("src", draggedSource);
});

test("a draft reopens after the app restarts", async ({ page, openApp }) => {
  await openApp("/compose");
  await getNoteField(page).fill("雨の鎌倉");
  await choosePhotos(page, [
    buildPhotoFile("hydrangea-in-rain", { takenAt: "2025:06:14 10:05:00" })
  ]);
  await getPhotoSlots(page).click();

  await openApp("/");

  await expect(getNoteField(page)).toHaveValue("雨の鎌倉");
  await expect(getPhotoSlots(page).locator("img")).toBeVisible();
  await expect(getButton(page, "日付 2025年6月14日")).toBeVisible();
});
