const { test, expect } = require("./support/fixtures");
const { dragPointer } = require("./support/pointer");
const { createSampleEntries } = require("./support/sampleEntries");

test.beforeEach(async ({ page, account, openApp }) => {
  const [entry] = await createSampleEntries(account, ["ramen"]);
  await openApp(`/entry/${entry.id}`);
  await page.getByRole("button", { name: "1枚目の写真を拡大する" }).click();
  // The full photo replaces the thumbnail, which would cancel a pointer gesture on that element.
  const images = page.getByRole("img", { name: "1枚目の写真" });
  await expect
    .poll(() => images.evaluateAll((elements) => elements.map((image) => image.naturalWidth)))
    .toEqual([1200]);
});

test("zooms with a pinch", async ({ page, context }) => {
  const devTools = await context.newCDPSession(page);
  const dispatchPinchEvent = (type, distance) =>
    devTools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [-1, 1].map((side) => ({ x: 195 + side * distance, y: 420 }))
    });

  await dispatchPinchEvent("touchStart", 20);
  for (let distance = 30; distance <= 150; distance += 10)
    await dispatchPinchEvent("touchMove", distance);

  const photo = page.getByRole("img", { name: "1枚目の写真" });
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(700);
});

test("pages with a swipe", async ({ page }) => {
  await dragPointer(page, { x: 370, y: 420 }, { x: 20, y: 420 });

  await expect(page.getByRole("dialog")).toContainText("2/2");
});

for (const holdDurationMs of [0, 1000]) {
  test(`closes with a downward pull after a hold of ${holdDurationMs} ms`, async ({ page }) => {
    await dragPointer(page, { x: 195, y: 400 }, { x: 195, y: 700 }, { holdDurationMs });

    await expect(page.getByRole("dialog")).toBeHidden();
  });
}
