const { test, expect } = require("./support/fixtures");
const { POSITIONS, buildPhotoFile, choosePhotos, truncatePhotoFile } = require("./support/photos");

test(
  "library photos become one entry per capture day",
  { tag: "@retrospective" },
  async ({ page, account, openApp }) => {
    await openApp();
    await page.getByRole("button", { name: "写真からふりかえる" }).click();

    await choosePhotos(page, [
      buildPhotoFile("fireworks", { takenAt: "2025:08:15 19:30:00" }),
      truncatePhotoFile(buildPhotoFile("ramen", { takenAt: "2025:08:12 12:00:00" })),
      buildPhotoFile("beach-sunset", { takenAt: "2025:08:15 07:10:00", position: POSITIONS.zushi }),
      buildPhotoFile("cat-on-windowsill")
    ]);
    await expect(page.getByText("1枚の写真は読み込めませんでした")).toBeVisible();
    await page.getByRole("button", { name: "1枚目の写真の日付をえらぶ" }).click();
    await page.getByRole("button", { name: "きのう" }).click();
    await page.getByRole("button", { name: "この日時にする" }).click();
    await page.getByRole("button", { name: "2025年8月15日の写真をえらびなおす" }).click();
    await page.getByRole("checkbox", { name: "19:30の写真" }).click();
    await page.getByRole("button", { name: "完了" }).click();
    await page.getByRole("textbox", { name: "2025年8月15日のひとこと" }).fill("海と花火");
    await page.getByRole("button", { name: "2日分をのこす" }).click();

    await expect(page.getByRole("article")).toHaveCount(2);
    await expect(page.getByRole("heading", { name: "2025年8月15日" })).toBeVisible();
    await expect(page.getByRole("article").filter({ hasText: "海と花火" })).toContainText(
      "逗子海岸"
    );
    await expect
      .poll(() => account.sendRequest("GET", "/account"))
      .toMatchObject({ photoCount: 3 });
  }
);
