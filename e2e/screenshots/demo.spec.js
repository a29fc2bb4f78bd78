const { test, expect } = require("../support/screenshotFixtures");
const { getAnswerCard, submitQuestion } = require("../support/search");

test.use({ hasDemoDiary: true });

test("demo diary", async ({ page, openApp, captureScreen }) => {
  const pendingPhotoRequests = new Set();
  page.on(
    "request",
    (request) => request.url().includes("/photos/") && pendingPhotoRequests.add(request)
  );
  page.on("requestfinished", (request) => pendingPhotoRequests.delete(request));

  async function captureWithPhotos(name) {
    await expect(page.getByRole("button").locator("img[src^=blob]").first()).toBeAttached();
    await expect.poll(() => pendingPhotoRequests.size).toBe(0);
    await captureScreen(name);
  }

  await openApp();
  await captureWithPhotos("demo-timeline");

  await page.getByRole("radio", { name: "写真" }).click();
  await captureWithPhotos("demo-grid");

  await page.getByRole("radio", { name: "カレンダー" }).click();
  await captureWithPhotos("demo-calendar");

  await page.getByRole("button", { name: "前の月" }).click();
  await captureWithPhotos("demo-calendar-last-month");

  await page.getByRole("button", { name: "ふりかえりを見る" }).click();
  await captureWithPhotos("demo-recap");

  await page.getByRole("button", { name: "とじる" }).click();
  await page.getByRole("tab", { name: "さがす" }).click();
  await submitQuestion(page, "去年の夏、どこに行った？");
  await expect(getAnswerCard(page)).toBeVisible();
  await captureWithPhotos("demo-answer");

  await page
    .getByRole("button")
    .filter({ has: page.locator("img[src^=blob]") })
    .first()
    .click();
  await captureWithPhotos("demo-detail");
});
