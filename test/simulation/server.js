import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import path from "node:path";

const SERVER_DIRECTORY = path.join(__dirname, "../../server");

async function fetchJson(method, url, { token, body } = {}) {
  const response = await fetch(url, {
    method,
    headers: { "Content-Type": "application/json", Authorization: `Bearer ${token}` },
    body: JSON.stringify(body)
  });
  if (!response.ok) throw new Error(`${method} ${url} returned status=${response.status}`);
  return JSON.parse(await response.text());
}

/** Starts the real API and worker on a free port, with a temporary database. */
export async function startServer() {
  const child = spawn(".venv/bin/python", ["-m", "tests.e2e_server", "--port", "0"], {
    cwd: SERVER_DIRECTORY,
    stdio: ["ignore", "pipe", "inherit"]
  });
  const baseUrl = await new Promise((resolve, reject) => {
    child.stdout.on("data", (output) => {
      const port = output.toString().match(/listening on http:\S+:(\d+)/)?.[1];
      if (port) resolve(`http://127.0.0.1:${port}`);
    });
    child.on("error", reject);
    child.on("exit", (exitCode) => reject(new Error(`The server ended with exitCode=${exitCode}`)));
  });

  async function stopServer() {
    child.kill("SIGTERM");
    await once(child, "exit");
  }

  return {
    baseUrl,
    stopServer,
    createBackup: () => fetchJson("POST", `${baseUrl}/test/backup`),
    /** Also runs `finish-restore`, which revokes every session. */
    restoreBackup: () => fetchJson("POST", `${baseUrl}/test/restore`)
  };
}

/** Creates an account, and reads its server state without the code under test. */
export async function createAccount(baseUrl) {
  const email = `${randomUUID()}@example.com`;
  const session = {};

  const sendRequest = (method, urlPath, body) =>
    fetchJson(method, baseUrl + urlPath, { token: session.token, body });

  async function renewSession() {
    const body = await sendRequest("POST", "/dev/sessions", { email });
    Object.assign(session, { token: body.access_token, userId: body.user_id });
  }
  await renewSession();

  return {
    session,
    renewSession,
    getFirstPage: () => sendRequest("GET", "/entries"),
    getPhotoCount: async () => (await sendRequest("GET", "/account")).photoCount,
    purchaseSubscription: () =>
      sendRequest("POST", "/billing/receipts", {
        store: "app_store",
        receipt: `dev-receipt:${session.userId}`
      }),

    /** Returns those of photoIds that the server can serve. */
    async listStoredPhotoIds(photoIds) {
      const storedIds = [];
      for (let index = 0; index < photoIds.length; index += 100) {
        const body = { photoIds: photoIds.slice(index, index + 100) };
        const { photos } = await sendRequest("POST", "/photos/urls", body);
        storedIds.push(...photos.map((photo) => photo.id));
      }
      return storedIds;
    }
  };
}
