// A pan activates after 15 points, and has a velocity only after three move events.
const MOVE_COUNT = 80;
const MOVE_INTERVAL_MS = 16;

/**
 * Presses the mouse at `from`, waits holdDurationMs, and drags it to `to`.
 *
 * Gesture Handler measures no velocity from events more than 40 ms apart, so each event has its own
 * timestamp, independent of the host's load. `page.clock` would replace those timestamps.
 */
async function dragPointer(page, from, to, { holdDurationMs = 0 } = {}) {
  const devTools = await page.context().newCDPSession(page);
  const startTime = Date.now();
  const dispatchMouseEvent = (type, moveIndex) =>
    devTools.send("Input.dispatchMouseEvent", {
      type,
      x: from.x + ((to.x - from.x) * moveIndex) / MOVE_COUNT,
      y: from.y + ((to.y - from.y) * moveIndex) / MOVE_COUNT,
      button: "left",
      clickCount: 1,
      timestamp: (startTime + moveIndex * MOVE_INTERVAL_MS) / 1000
    });

  await dispatchMouseEvent("mousePressed", 0);
  await page.waitForTimeout(holdDurationMs);
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex += 1) {
    await dispatchMouseEvent("mouseMoved", moveIndex);
  }
  await dispatchMouseEvent("mouseReleased", MOVE_COUNT);
}

module.exports = { dragPointer };
