import { screen } from "expo-router/testing-library";

import { API_BASE_URL } from "../../fakes/api";
import { pressControl } from "../../support/pressControl";
import { renderRoute } from "../../support/renderRoute";

const REPORT = {
  addedEntryCount: 50,
  skippedEntryCount: 2,
  addedPhotoCount: 68,
  overLimitPhotoCount: 0
};

const buildReportResult = (overrides) => ({
  status: 200,
  body: JSON.stringify({ ...REPORT, ...overrides })
});
const buildErrorResult = (status, code) => ({
  status,
  body: JSON.stringify({ error: { code, message: code } })
});

async function openImportSheet(options) {
  const { services } = await renderRoute("/settings", options);
  await pressControl("データを読み込む");
  return services.archiveFiles;
}

/** Picks a file whose upload runs uploadArchive. Resolves to the upload's options. */
async function importArchive(uploadArchive) {
  const archiveFiles = await openImportSheet();
  archiveFiles.uploadArchive.mockImplementation(uploadArchive);
  await pressControl("ファイルをえらぶ");
  return archiveFiles.uploadArchive.mock.lastCall[1];
}

function stallUploadAt(ratio) {
  return (archive, { onProgress }) => {
    onProgress(archive.size * ratio);
    return new Promise(() => {});
  };
}

test("uploads the picked file with the session token", async () => {
  const uploadOptions = await importArchive(() => buildReportResult());

  expect(uploadOptions).toMatchObject({
    url: `${API_BASE_URL}/archive`,
    headers: { Authorization: "Bearer test-token", "Content-Type": "application/zip" }
  });
});

test("reports what was added and skipped", async () => {
  await importArchive(() => buildReportResult());

  for (const label of ["追加した記録 50", "追加した写真 68", "スキップ 2"]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test("offers the paid plan for photos over the limit", async () => {
  await importArchive(() => buildReportResult({ overLimitPhotoCount: 7 }));

  await pressControl("ひとこま プラスを見る");

  expect(screen).toHavePathnameWithParams("/paywall?reason=photos");
});

test("shows the upload's progress", async () => {
  await importArchive(stallUploadAt(0.25));

  expect(screen.getByText("25%")).toBeOnTheScreen();
});

test("aborts the upload when cancelled", async () => {
  const { signal } = await importArchive(stallUploadAt(0.25));

  await pressControl("キャンセル");

  expect(signal.aborted).toBe(true);
});

test("cannot be cancelled once the server has the whole file", async () => {
  await importArchive(stallUploadAt(1));

  expect(screen.getByRole("button", { name: "キャンセル" })).toBeDisabled();
});

test.each([
  ["archive_damaged", /ファイルがこわれている/],
  ["archive_entries_missing", /entries.json が見つかりません/],
  ["archive_entries_invalid", /entries.json の内容/],
  ["archive_version_unsupported", /対応していないバージョン/],
  ["archive_photo_invalid", /こわれた写真/],
  ["archive_too_large", /上限をこえています/]
])("names the cause of %s", async (code, expectedText) => {
  await importArchive(() => buildErrorResult(422, code));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("names the cause of an error that follows the heartbeats of a long import", async () => {
  const { body } = buildErrorResult(422, "archive_photo_invalid");

  await importArchive(() => ({ status: 200, body: `\n\n${body}` }));

  expect(screen.getByText(/こわれた写真/)).toBeOnTheScreen();
});

test("names the size limit when a proxy rejects the body", async () => {
  await importArchive(() => ({ status: 413, body: "<h1>Request Entity Too Large</h1>" }));

  expect(screen.getByText(/上限をこえています/)).toBeOnTheScreen();
});

test("can be repeated after a lost connection", async () => {
  await importArchive(
    jest.fn(() => buildReportResult()).mockRejectedValueOnce(new Error("Connection lost"))
  );

  await pressControl("もう一度ファイルをえらぶ");

  expect(screen.getByText("データを読み込みました")).toBeOnTheScreen();
});

test("refuses a file over 64 GiB without uploading it", async () => {
  const archiveFiles = await openImportSheet();
  archiveFiles.pickArchive.mockResolvedValue({ name: "videos.zip", size: 64 * 1024 ** 3 + 1 });

  await pressControl("ファイルをえらぶ");

  expect(screen.getByText(/上限をこえています/)).toBeOnTheScreen();
  expect(archiveFiles.uploadArchive).not.toHaveBeenCalled();
});

test("returns to sign-in on a 401", async () => {
  await importArchive(() => buildErrorResult(401, "unauthorized"));

  expect(screen).toHavePathname("/sign-in");
});

test("uploads nothing when the file picker is cancelled", async () => {
  const archiveFiles = await openImportSheet();
  archiveFiles.pickArchive.mockResolvedValue(null);

  await pressControl("ファイルをえらぶ");

  expect(archiveFiles.uploadArchive).not.toHaveBeenCalled();
});

test("cannot pick a file while offline", async () => {
  await openImportSheet({ isConnected: false });

  expect(screen.getByRole("button", { name: "ファイルをえらぶ" })).toBeDisabled();
});
