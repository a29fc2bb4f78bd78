const { randomUUID } = require("node:crypto");

const { test, expect } = require("./support/fixtures");
const { openHostedPage, signInWithEmail } = require("./support/signIn");

test("a new user signs in with the mailed code and stays signed in", async ({ page }) => {
  await page.goto("/");

  await signInWithEmail(page, `${randomUUID()}@example.com`);

  const timelineTab = page.getByRole("tab", { name: "タイムライン" });
  await expect(timelineTab).toBeVisible();
  await page.reload();
  await expect(timelineTab).toBeVisible();
});

test("closing the hosted page returns to Sign-in without an error", async ({ page }) => {
  await page.goto("/");
  const hostedPage = await openHostedPage(page);

  await hostedPage.close();

  await expect(page.getByRole("button", { name: "サインインしてはじめる" })).toBeEnabled();
  await expect(page.getByText("サインインできませんでした")).toBeHidden();
});

test("a failed code exchange shows a toast on Sign-in", async ({ page }) => {
  await page.route("**/oauth/token", (route) => route.abort());
  await page.goto("/");

  await signInWithEmail(page, `${randomUUID()}@example.com`);

  await expect(page.getByText("サインインできませんでした")).toBeVisible();
  await expect(page).toHaveURL(/sign-in$/);
});

test("the dev entry point opens the demo diary with one tap", async ({ page }) => {
  await page.goto("/");

  await page.getByRole("button", { name: "デモアカウントでためす" }).click();

  // The first request for the demo account creates its diary.
  await expect(page.getByRole("article").first()).toBeVisible({ timeout: 60_000 });
});
