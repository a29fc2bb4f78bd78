const { test: baseTest, expect } = require("@playwright/test");

const { createAccount } = require("./account");
const { API_URL } = require("./environment");

function setLocalStorageItem(context, key, value) {
  return context.addInitScript(
    (item) => location.protocol === "http:" && localStorage.setItem(item.key, item.value),
    { key, value }
  );
}

const test = baseTest.extend({
  /** The emulated system text size, as a multiplier. */
  fontScale: [undefined, { option: true }],

  async context({ context, fontScale }, use) {
    await setLocalStorageItem(context, "hitokoma.dev.apiBaseUrl", API_URL);
    if (fontScale) await setLocalStorageItem(context, "hitokoma.dev.fontScale", fontScale);
    await use(context);
  },

  /** Fails the test on an uncaught exception in the app. */
  async page({ page }, use) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await use(page);
    expect(errors).toEqual([]);
  },

  hasDemoDiary: [false, { option: true }],

  async account({ request, hasDemoDiary }, use) {
    await use(await createAccount(request, { hasDemoDiary }));
  },

  /** Opens a route, signed in to `account`. */
  async openApp({ page, context, account }, use) {
    const session = JSON.stringify(account.session);
    await setLocalStorageItem(context, "hitokoma.dev.initialSession", session);
    await use((route = "/") => page.goto(route));
  }
});

module.exports = { test, expect };
