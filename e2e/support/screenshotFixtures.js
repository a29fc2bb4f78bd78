const path = require("node:path");

const { findAccessibilityViolations } = require("./accessibility");
const { test: appTest, expect } = require("./fixtures");

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;
const [WIDTH, HEIGHT] = (process.env.SCREENSHOT_SIZE ?? "390x844").split("x").map(Number);
// Phones below this height have a home button and a plain status bar.
const SAFE_AREA_INSETS = HEIGHT < 700 ? { top: 20, bottom: 0 } : { top: 50, bottom: 34 };
const ANIMATION_TIMEOUT_MS = 500;

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

const test = appTest.extend({
  viewport: { width: WIDTH, height: HEIGHT },
  fontScale: process.env.SCREENSHOT_FONT_SCALE,

  /** Writes NAME-light.png and NAME-dark.png of the current state, and audits its accessibility. */
  async captureScreen({ page, context }, use) {
    const devTools = await context.newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });

    await use(async (name, targetPage = page, colorSchemes = ["dark", "light"]) => {
      for (const colorScheme of colorSchemes) {
        await setColorScheme(targetPage, colorScheme);
        await targetPage.screenshot({
          path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`)
        });
      }
      // The audit comes second, because it can outlast a toast.
      for (const colorScheme of colorSchemes) {
        await setColorScheme(targetPage, colorScheme);
        const violations = await findAccessibilityViolations(targetPage);
        expect.soft(violations, `Accessibility of ${name}-${colorScheme}`).toEqual([]);
      }
    });
  }
});

module.exports = { test, expect };
