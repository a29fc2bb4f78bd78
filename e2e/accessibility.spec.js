const { findAccessibilityViolations } = require("./support/accessibility");
const { test, expect } = require("./support/fixtures");
const { createSampleEntries } = require("./support/sampleEntries");

for (const [expectedMessage, html] of [
  ["no Japanese label", '<button style="width: 60px; height: 44px">Save</button>'],
  ["target of 60x43", '<button style="width: 60px; height: 43px">保存</button>'],
  ["no control role", '<div tabindex="0">保存</div>'],
  ["insufficient color contrast", '<p style="color: #888; font-size: 32px">7</p>'],
  ["crosses the edge", '<p dir="auto" style="width: 500px">ひとこと</p>']
]) {
  test(`the audit reports "${expectedMessage}"`, async ({ page }) => {
    await page.setContent(html);

    const violations = await findAccessibilityViolations(page);

    expect(violations).toEqual([expect.stringContaining(expectedMessage)]);
  });
}

test.describe("with the largest text on the smallest screen", () => {
  test.use({ viewport: { width: 320, height: 568 }, fontScale: 3.571 });

  test("a note is twice its default size", async ({ page, account, openApp }) => {
    await account.createEntry({ note: "金木犀の香り" });

    await openApp();

    await expect(page.getByText("金木犀の香り")).toHaveCSS("font-size", "36px");
  });

  test("Timeline passes the audit", async ({ page, account, openApp }) => {
    await createSampleEntries(account, ["temple"]);

    await openApp();
    await expect(page.getByRole("article")).toBeVisible();

    await expect.poll(() => findAccessibilityViolations(page)).toEqual([]);
  });

  test("the paywall's close button stays visible after a scroll", async ({ page, openApp }) => {
    await openApp("/paywall");

    await page.getByRole("button", { name: "購入を復元" }).scrollIntoViewIfNeeded();

    await expect(page.getByRole("button", { name: "とじる" })).toBeInViewport();
  });
});
