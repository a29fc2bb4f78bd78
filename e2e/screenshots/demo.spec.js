const { test, expect } = require("../support/screenshotFixtures");
const { getAnswerCard, submitQuestion } = require("../support/search");

const PHOTO_IDLE_DURATION_MS = 1500;

/** Returns a function that waits until the page has stopped requesting photos. */
function trackPhotoRequests(page) {
  const pendingRequests = new Set();
  let lastActivityAt = 0;

  page.on("request", (request) => {
    if (request.url().includes("/photos/")) pendingRequests.add(request);
  });
  page.on("requestfinished", (request) => {
    if (pendingRequests.delete(request)) lastActivityAt = Date.now();
  });

  return () => {
    lastActivityAt = Date.now();
    const getIdleDuration = () => (pendingRequests.size > 0 ? 0 : Date.now() - lastActivityAt);
    return expect.poll(getIdleDuration).toBeGreaterThan(PHOTO_IDLE_DURATION_MS);
  };
}

test.use({ hasDemoDiary: true });

test("demo diary", async ({ page, openApp, captureScreen }) => {
  const waitForPhotos = trackPhotoRequests(page);

  async function captureWithPhotos(name) {
    await waitForPhotos();
    await captureScreen(name);
  }

  await openApp();
  await expect(page.getByRole("article").first()).toBeVisible();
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
