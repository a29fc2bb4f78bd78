const path = require("node:path");

const { test: appTest, expect } = require("./fixtures");

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;
const [WIDTH, HEIGHT] = (process.env.SCREENSHOT_SIZE ?? "390x844").split("x").map(Number);
// Phones below this height have a home button and a plain status bar.
const SAFE_AREA_INSETS = HEIGHT < 700 ? { top: 20, bottom: 0 } : { top: 50, bottom: 26 };
const ANIMATION_TIMEOUT_MS = 500;

const test = appTest.extend({
  viewport: { width: WIDTH, height: HEIGHT },

  /** Writes NAME-light.png and NAME-dark.png of the current state. */
  async captureScreen({ page, context }, use) {
    const devTools = await context.newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });

    await use(async (name, targetPage = page, colorSchemes = ["dark", "light"]) => {
      for (const colorScheme of colorSchemes) {
        await targetPage.emulateMedia({ colorScheme });
        await targetPage.waitForTimeout(ANIMATION_TIMEOUT_MS);
        await targetPage.screenshot({
          path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`)
        });
      }
    });
  }
});

module.exports = { test, expect };
