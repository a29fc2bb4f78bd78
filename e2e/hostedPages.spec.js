const { randomUUID } = require("node:crypto");

const { API_URL } = require("./support/environment");
const { test, expect } = require("./support/fixtures");
const { requestCode } = require("./support/signIn");

const REDIRECT_URI = `${API_URL}/health`;
const SIGN_IN_URL = `${API_URL}/oauth/authorize?${new URLSearchParams({
  response_type: "code",
  client_id: "hitokoma-app",
  redirect_uri: REDIRECT_URI,
  code_challenge: "a".repeat(43),
  code_challenge_method: "S256"
})}`;

test("typing full-width digits replaces a rejected code", async ({ page }) => {
  await page.goto(SIGN_IN_URL);
  const code = await requestCode(page, `${randomUUID()}@example.com`);
  const codeField = page.getByLabel("確認コード", { exact: true });
  await codeField.fill(code === "000000" ? "111111" : "000000");
  await codeField.press("Enter");
  await expect(page.getByRole("button", { name: "新しいコードを送る" })).toBeVisible();

  await codeField.click();
  await page.keyboard.type([...code].map((digit) => "０１２３４５６７８９"[digit]).join(" "));
  await page.keyboard.press("Enter");

  await expect(page).toHaveURL(/\/health\?code=/);
});

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false });

  test("the hosted page deletes an account", async ({ page, request }) => {
    const email = `${randomUUID()}@example.com`;
    await request.post(`${API_URL}/dev/sessions`, { data: { email } });
    await page.goto(`${API_URL}/account-deletion`);
    const code = await requestCode(page, email);
    await page.getByLabel("確認コード", { exact: true }).fill(code);
    await page.getByRole("button", { name: "次へ" }).click();

    await page.getByLabel("確認のため「削除」と入力してください").fill("削除");
    await page.getByRole("button", { name: "アカウントを完全に削除" }).click();

    await expect(page.getByRole("heading", { name: "アカウントを削除しました" })).toBeVisible();
  });
});
