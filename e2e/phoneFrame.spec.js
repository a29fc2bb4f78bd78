const { randomUUID } = require("node:crypto");

const { test, expect } = require("./support/fixtures");
const { requestCode, submitCode } = require("./support/signIn");

test.use({ viewport: { width: 1440, height: 900 } });

const getApp = (page) => page.frameLocator("iframe");

test("a desktop window opens a deep link in a centered phone frame", async ({ page, openApp }) => {
  await openApp("/settings");

  await expect(getApp(page).getByRole("heading", { name: "無料プラン" })).toBeVisible();
  const screenBox = await getApp(page).locator("body").boundingBox();
  expect(screenBox).toEqual({ x: 525, y: 28, width: 390, height: 844 });
});

test("a reload keeps the framed app's route", async ({ page, openApp }) => {
  await openApp();
  await getApp(page).getByRole("tab", { name: "設定" }).click();
  await expect(page).toHaveURL("/settings");

  await page.reload();

  await expect(getApp(page).getByRole("heading", { name: "無料プラン" })).toBeVisible();
});

test("the sign-in popup returns to the framed app", async ({ page }) => {
  await page.goto("/");
  const popup = page.waitForEvent("popup");
  await getApp(page).getByRole("button", { name: "サインインしてはじめる" }).click();
  const hostedPage = await popup;

  await submitCode(hostedPage, await requestCode(hostedPage, `${randomUUID()}@example.com`));

  await expect(getApp(page).getByRole("tab", { name: "タイムライン" })).toBeVisible();
});

test("narrowing the window to a phone's width removes the frame", async ({ page, openApp }) => {
  await openApp();
  await expect(getApp(page).getByRole("tab", { name: "タイムライン" })).toBeVisible();

  await page.setViewportSize({ width: 390, height: 844 });

  await expect(page.getByRole("tab", { name: "タイムライン" })).toBeVisible();
});

test.describe("the date sheet", () => {
  const getDayWheel = (page) => getApp(page).getByRole("combobox", { name: "日" });

  test.beforeEach(async ({ page, openApp }) => {
    await openApp("/compose?date=2025-08-15");
    await getApp(page).getByRole("button", { name: /^日付/ }).click();
    await getDayWheel(page).hover();
  });

  test("turns a wheel with the mouse wheel", async ({ page }) => {
    await page.mouse.wheel(0, 100);

    await expect(getDayWheel(page)).toHaveValue("16");
  });

  test("closes with Escape", async ({ page }) => {
    await page.keyboard.press("Escape");

    await expect(getApp(page).getByRole("dialog")).toBeHidden();
  });
});
