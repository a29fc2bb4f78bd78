const fs = require("node:fs");

const { createAccount } = require("./support/account");
const { downloadArchive, pickArchive } = require("./support/archive");
const { test, expect } = require("./support/fixtures");

const END_OF_CENTRAL_DIRECTORY = "PK\x05\x06";

test(
  "export saves a complete ZIP",
  { tag: "@retrospective" },
  async ({ page, account, openApp }) => {
    const { photoIds } = await account.createEntry({ note: "隅田川の花火", scenes: ["fireworks"] });
    await openApp("/settings");

    await page.getByRole("button", { name: "データを書き出す" }).click();
    const downloadPromise = page.waitForEvent("download");
    await page.getByRole("button", { name: "保存先をえらぶ" }).click();

    const archive = fs.readFileSync(await (await downloadPromise).path());
    const expectedParts = [
      "entries.json",
      "index.html",
      `${photoIds[0]}.jpg`,
      END_OF_CENTRAL_DIRECTORY
    ];
    expect(expectedParts.filter((part) => !archive.includes(part))).toEqual([]);
  }
);

test(
  "import adds an exported entry to the timeline",
  { tag: "@retrospective" },
  async ({ page, request, openApp }) => {
    const sourceAccount = await createAccount(request);
    await sourceAccount.createEntry({ note: "隅田川の花火", scenes: ["fireworks"] });
    await openApp("/settings");

    await page.getByRole("button", { name: "データを読み込む" }).click();
    await pickArchive(page, await downloadArchive(request, sourceAccount));

    await expect(page.getByRole("group", { name: "追加した写真 1" })).toBeVisible();
    await page.getByRole("button", { name: "とじる" }).click();
    await page.getByRole("tab", { name: "タイムライン" }).click();
    await expect(page.getByText("隅田川の花火")).toBeVisible();
  }
);
