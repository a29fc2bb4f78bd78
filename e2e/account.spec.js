const { test, expect } = require("./support/fixtures");
const { readMailedCode, signInWithEmail } = require("./support/signIn");

test(
  "a deleted account is signed out, and is empty at the next sign-in",
  { tag: "@acceptance" },
  async ({ page, account, openApp }) => {
    await account.createEntry({ note: "海でかき氷", scenes: ["shaved-ice-by-the-sea"] });
    await openApp();
    await expect(page.getByText("海でかき氷")).toBeVisible();

    await page.getByRole("tab", { name: "設定" }).click();
    await page.getByRole("button", { name: "アカウントを削除" }).click();
    await page.getByRole("textbox", { name: "確認のため" }).fill("削除");
    await page.getByRole("button", { name: "アカウントを完全に削除" }).click();
    await expect(page.getByText("アカウントを削除しました")).toBeVisible();
    await signInWithEmail(page, account.email);

    await expect(page.getByRole("heading", { name: "最初のひとこま" })).toBeVisible();
    await expect(page.getByText("海でかき氷")).toBeHidden();
  }
);

test("a new e-mail address is confirmed by the mailed code", async ({ page, account, openApp }) => {
  const newEmail = `new-${account.email}`;
  await openApp("/settings");

  await page.getByRole("button", { name: account.email }).click();
  await page.getByRole("textbox", { name: "新しいメールアドレス" }).fill(newEmail);
  await page.getByRole("button", { name: "コードを送る" }).click();
  const codeField = page.getByRole("textbox", { name: "確認コード" });
  await codeField.waitFor();
  await codeField.fill(await readMailedCode(page.request, newEmail));
  await page.getByRole("button", { name: "このアドレスにする" }).click();

  await expect(page.getByRole("button", { name: newEmail })).toBeVisible();
});
