const { defineConfig } = require("@playwright/test");

const { API_PORT, API_URL, APP_PORT, APP_URL, findChromium } = require("./e2e/support/environment");

module.exports = defineConfig({
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "ja-JP",
    timezoneId: "Asia/Tokyo",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() }
  },
  projects: [
    { name: "e2e", testDir: "e2e", testIgnore: "**/screenshots/**" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { deviceScaleFactor: 2 } }
  ],
  webServer: [
    {
      command: `exec .venv/bin/python -m tests.e2e_server --port ${API_PORT}`,
      cwd: "server",
      url: `${API_URL}/health`,
      timeout: 120_000,
      // The server drops its temporary database on SIGTERM.
      gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 }
    },
    {
      command: `npx serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${APP_PORT}`,
      env: { NO_UPDATE_CHECK: "1" },
      url: APP_URL,
      reuseExistingServer: Boolean(process.env.E2E_APP_URL)
    }
  ]
});
