const { execSync } = require("node:child_process");

const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
const APP_PORT = API_PORT + 1;
const API_URL = `http://127.0.0.1:${API_PORT}`;
// E2E_APP_URL points the tests at a running `expo start dev` instead of the export in dev/dist.
const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`;

function findChromium() {
  const command = "command -v chromium || command -v chromium-browser || command -v google-chrome";
  const path = process.env.CHROMIUM_PATH ?? execSync(`${command} || true`).toString().trim();
  if (!path) throw new Error("No Chromium found on PATH; set CHROMIUM_PATH to its executable");
  return path;
}

module.exports = { API_PORT, API_URL, APP_PORT, APP_URL, findChromium };
