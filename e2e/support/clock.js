/** Starts the page's clock at 21:04 on Saturday, 26 September 2026, in Japan. It keeps running. */
function setSampleClock(page) {
  return page.clock.setSystemTime(new Date("2026-09-26T21:04:00+09:00"));
}

module.exports = { setSampleClock };
