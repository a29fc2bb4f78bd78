const { AxeBuilder } = require("@axe-core/playwright");

const MIN_TARGET_SIZE = 44;
// Without ignoreLength, axe reports no violation for one-character text, such as a calendar day.
const AXE_OPTIONS = {
  runOnly: [
    "color-contrast",
    "aria-roles",
    "aria-dialog-name",
    "aria-progressbar-name",
    "role-img-alt"
  ],
  resultTypes: ["violations"],
  checks: {
    "color-contrast": {
      options: {
        ignoreLength: true,
        boldValue: 700,
        boldTextPt: Infinity,
        largeTextPt: Infinity,
        contrastRatio: { normal: { expected: 4.5 } }
      }
    }
  }
};

/** Runs in the page. Checks each control's role, label and target size, and text's bounds. */
function findLayoutAndLabelViolations(minTargetSize) {
  const JAPANESE_PATTERN = /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u;
  const CONTROL_SELECTOR =
    "a[href], button, input, select, textarea, [role=button], [role=checkbox], [role=link], " +
    "[role=radio], [role=slider], [role=switch], [role=tab]";
  const violations = [];

  const findExposedElements = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]")
    );
  const getLabel = (element) =>
    (element.ariaLabel ?? element.labels?.[0]?.textContent ?? element.textContent).trim();
  const addViolation = (element, message) =>
    violations.push(`"${getLabel(element).slice(0, 30)}" ${message}`);

  for (const element of findExposedElements(`[tabindex="0"]:not(${CONTROL_SELECTOR})`)) {
    // The action sheet library makes its container focusable.
    if (element.querySelector(CONTROL_SELECTOR)) continue;
    addViolation(element, "is focusable but has no control role");
  }

  for (const control of findExposedElements(CONTROL_SELECTOR)) {
    if (!JAPANESE_PATTERN.test(getLabel(control))) addViolation(control, "has no Japanese label");
    // WCAG exempts a link inside a sentence from the minimum target size.
    if (getComputedStyle(control).display === "inline") continue;
    const { offsetWidth: width, offsetHeight: height } = control;
    if (Math.min(width, height) < minTargetSize) {
      addViolation(control, `has a target of ${width}x${height}, below ${minTargetSize}`);
    }
  }

  // react-native-web gives each outermost Text a dir attribute.
  for (const text of findExposedElements("[dir=auto]:not(input, textarea)")) {
    const { left, right } = text.getBoundingClientRect();
    const crossesEdge = [0, innerWidth].some((edge) => left < edge - 1 && right > edge + 1);
    if (crossesEdge) addViolation(text, "crosses the edge of the screen");
  }
  return violations;
}

/** Runs in the page. Text in the middle of a fade would fail the contrast check. */
function finishAnimations() {
  document
    .getAnimations()
    .filter(({ effect }) => Number.isFinite(effect.getComputedTiming().endTime))
    .forEach((animation) => animation.finish());
}

/** Returns one message per accessibility violation in the page's current state. */
async function findAccessibilityViolations(page) {
  await page.evaluate(finishAnimations);
  const layoutAndLabelViolations = await page.evaluate(
    findLayoutAndLabelViolations,
    MIN_TARGET_SIZE
  );
  // Legacy mode opens no second page, which would move the app to the background.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude("[aria-hidden=true]")
    .options(AXE_OPTIONS)
    .analyze();
  const axeViolations = violations.flatMap(({ nodes }) =>
    nodes.map(({ html, failureSummary }) => `${html.slice(-60)} ${failureSummary}`)
  );
  return [...layoutAndLabelViolations, ...axeViolations];
}

module.exports = { findAccessibilityViolations };
