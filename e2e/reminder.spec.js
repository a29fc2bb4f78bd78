const { test, expect } = require("./support/fixtures");

test(
  "a reminder set 2 minutes ahead arrives and opens Compose",
  { tag: "@acceptance" },
  async ({ page, openApp }) => {
    const notification = page.getByRole("button", { name: "今日のひとこまを、のこしませんか？" });
    await page.clock.install({ time: new Date("2026-09-26T18:00:00+09:00") });
    await openApp("/settings");
    await page.getByRole("switch", { name: "毎日のお知らせ" }).click();
    await page.getByRole("button", { name: "許可する" }).click();
    await page.getByRole("button", { name: "時刻 21:00" }).click();
    await page.getByRole("combobox", { name: "時", exact: true }).selectOption("18");
    await page.getByRole("combobox", { name: "分", exact: true }).selectOption("2");
    await page.getByRole("button", { name: "この時刻にする" }).click();
    await expect(page.getByRole("button", { name: "時刻 18:02" })).toBeVisible();
    await expect(notification).toBeHidden();

    await page.clock.fastForward("02:00");
    await notification.click();

    await expect(page.getByRole("heading", { name: "新しいひとこま" })).toBeVisible();
  }
);
