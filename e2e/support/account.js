const { randomUUID } = require("node:crypto");
const fs = require("node:fs");

const ExifReader = require("exifreader");

const { API_URL } = require("./environment");
const { getScenePath } = require("./scenes");

const JST_OFFSET_MINUTES = 540;

/** Creates a user on the real server, with functions that arrange and read its data. */
async function createAccount(request, { hasDemoDiary = false } = {}) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const signInResponse = await request.post(`${API_URL}/dev/sessions`, {
    data: { email, hasDemoDiary }
  });
  const session = await signInResponse.json();

  async function sendRequest(method, path, options = {}) {
    const response = await request.fetch(API_URL + path, {
      ...options,
      method,
      headers: { Authorization: `Bearer ${session.access_token}`, ...options.headers },
      failOnStatusCode: true
    });
    return (await response.body()).length > 0 ? response.json() : null;
  }

  async function uploadScene(entryId, photoId, scene) {
    const data = fs.readFileSync(getScenePath(scene));
    const { "Image Width": width, "Image Height": height } = ExifReader.load(data);
    await sendRequest("POST", "/photos", {
      params: { entryId, photoId, width: width.value, height: height.value, bytes: data.length },
      headers: { "Content-Type": "image/jpeg" },
      data
    });
  }

  /** Saves an entry with one photo per name in scenes. occurredAt is a Date or an ISO string. */
  async function createEntry({ scenes = [], ...changedFields } = {}) {
    const entryId = randomUUID();
    const fields = {
      note: "",
      occurredAt: new Date(),
      placeName: null,
      photoIds: scenes.map(() => randomUUID()),
      isFavorite: false,
      ...changedFields
    };
    // The earliest stamp, so that any edit in the app wins, also under a mocked browser clock.
    const stamp = { updatedAt: 1, mutationId: randomUUID() };
    const stamps = Object.fromEntries(Object.keys(fields).map((name) => [name, stamp]));
    const entry = await sendRequest("PUT", `/entries/${entryId}`, {
      data: { ...fields, utcOffsetMinutes: JST_OFFSET_MINUTES, stamps }
    });
    await Promise.all(
      scenes.map((scene, index) => uploadScene(entryId, fields.photoIds[index], scene))
    );
    return entry;
  }

  async function listEntries() {
    const { entries } = await sendRequest("GET", "/entries");
    return entries.filter((entry) => !entry.deletedAt);
  }

  function askQuestion(question) {
    return sendRequest("POST", "/search", { data: { question } });
  }

  async function exhaustDailySearches() {
    const { searchesLeftToday } = await sendRequest("GET", "/account");
    await Promise.all(Array.from({ length: searchesLeftToday }, () => askQuestion("先週は？")));
  }

  return {
    email,
    session,
    sendRequest,
    createEntry,
    listEntries,
    askQuestion,
    exhaustDailySearches
  };
}

module.exports = { createAccount };
