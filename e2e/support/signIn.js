const { expect } = require("@playwright/test");

const { API_URL } = require("./environment");

async function readMailedCode(request, email) {
  const response = await request.get(`${API_URL}/test/mail`, { params: { to: email } });
  const { messages } = await response.json();
  return messages.at(-1).body.match(/\d{6}/)[0];
}

/** Returns the popup that shows the server's sign-in page. */
async function openHostedPage(page) {
  const popup = page.waitForEvent("popup");
  await page.getByRole("button", { name: "サインインしてはじめる" }).click();
  return popup;
}

/** Submits email on the hosted page and returns the code that the server mailed to it. */
async function requestCode(hostedPage, email) {
  await hostedPage.getByLabel("メールアドレス").fill(email);
  await hostedPage.getByRole("button", { name: "確認コードを送る" }).click();
  await expect(hostedPage.getByRole("heading", { name: "確認コードを入力" })).toBeVisible();
  return readMailedCode(hostedPage.request, email);
}

async function submitCode(hostedPage, code) {
  await hostedPage.getByLabel("確認コード", { exact: true }).fill(code);
  await hostedPage.getByRole("button", { name: "サインイン", exact: true }).click();
}

async function signInWithEmail(page, email) {
  const hostedPage = await openHostedPage(page);
  await submitCode(hostedPage, await requestCode(hostedPage, email));
}

module.exports = { readMailedCode, openHostedPage, requestCode, submitCode, signInWithEmail };
