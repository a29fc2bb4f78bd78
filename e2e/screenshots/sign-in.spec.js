const { test, expect } = require("../support/screenshotFixtures");
const { openHostedPage, requestCode, signInWithEmail, submitCode } = require("../support/signIn");

test("sign-in and the hosted pages", async ({ page, captureScreen }) => {
  await page.goto("/");
  await expect(page.getByText("見られるのは、あなただけ")).toBeVisible();
  await captureScreen("sign-in");

  const hostedPage = await openHostedPage(page);
  await hostedPage.setViewportSize(page.viewportSize());
  await expect(hostedPage.getByLabel("メールアドレス")).toBeVisible();
  await captureScreen("sign-in-hosted-email", hostedPage);

  const code = await requestCode(hostedPage, "haru@example.com");
  await hostedPage.getByLabel("確認コード", { exact: true }).fill("4820");
  await captureScreen("sign-in-hosted-code", hostedPage);

  await submitCode(hostedPage, code === "482017" ? "482018" : "482017");
  await expect(hostedPage.getByText("コードが違うか")).toBeVisible();
  await captureScreen("sign-in-hosted-invalid-code", hostedPage);
});

test("sign-in failed", async ({ page, captureScreen }) => {
  await page.route("**/oauth/token", (route) => route.abort());
  await page.goto("/");
  await signInWithEmail(page, "natsu@example.com");
  await expect(page.getByText("サインインできませんでした")).toBeVisible();
  await captureScreen("sign-in-failed");
});
