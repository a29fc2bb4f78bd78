import { screen } from "expo-router/testing-library";

import { buildErrorResponse } from "../../fakes/api";
import { pressControl } from "../../support/pressControl";
import { advanceTime, renderRoute } from "../../support/renderRoute";

const ESTIMATED_BYTE_COUNT = 1000;
const EXPORT_LABEL = "データを書き出す";
const SAVE_LABEL = "保存先をえらぶ";

function buildArchiveResponse() {
  const headers = { "X-Estimated-Bytes": ESTIMATED_BYTE_COUNT };
  return Object.assign(new Response("", { headers }), { body: new ReadableStream() });
}

async function renderExport({ url = "/settings", ...options } = {}) {
  const { services } = await renderRoute(url, {
    routes: { "GET /archive": buildArchiveResponse },
    ...options
  });
  return services.archiveFiles;
}

function stallDownload(archiveFiles, byteCount) {
  archiveFiles.writeArchive.mockImplementation((byteStream, fileName, onProgress) => {
    onProgress(byteCount);
    return new Promise(() => {});
  });
}

test("hands the downloaded ZIP to the system's save dialog", async () => {
  const archiveFiles = await renderExport();

  await pressControl(EXPORT_LABEL);
  await pressControl(SAVE_LABEL);

  expect(archiveFiles.saveArchive.mock.lastCall[0].name).toMatch(/^hitokoma-[\d-]+\.zip$/);
  expect(screen.getByText("データを保存しました")).toBeOnTheScreen();
});

test("is offered before account deletion", async () => {
  await renderExport({ url: "/delete-account" });

  await pressControl("先にデータを書き出す");

  expect(screen.getByText("データがまとまりました")).toBeOnTheScreen();
});

test("shows the progress as a photo count", async () => {
  stallDownload(await renderExport({ account: { photoCount: 68 } }), ESTIMATED_BYTE_COUNT / 2);

  await pressControl(EXPORT_LABEL);

  expect(screen.getByText("34/68")).toBeOnTheScreen();
});

test("deletes the partial file when cancelled", async () => {
  const archiveFiles = await renderExport();
  stallDownload(archiveFiles, 1);
  await pressControl(EXPORT_LABEL);
  archiveFiles.deleteTemporaryArchives.mockClear();

  await pressControl("キャンセル");

  expect(archiveFiles.deleteTemporaryArchives).toHaveBeenCalled();
});

test("deletes at launch the file of an export that the system ended", async () => {
  const archiveFiles = await renderExport({ url: "/" });

  expect(archiveFiles.deleteTemporaryArchives).toHaveBeenCalled();
});

test("deletes the file when the session expires", async () => {
  const { api, services } = await renderRoute("/settings");
  services.archiveFiles.deleteTemporaryArchives.mockClear();
  api.setRoute("GET /entries", () => buildErrorResponse(401, "unauthorized"));

  services.liveUpdates.emitEntriesChanged();
  await advanceTime();

  expect(services.archiveFiles.deleteTemporaryArchives).toHaveBeenCalled();
});

test("aborts a download that does not fit on the disk", async () => {
  const sendArchive = jest.fn(buildArchiveResponse);
  const archiveFiles = await renderExport({ routes: { "GET /archive": sendArchive } });
  archiveFiles.getAvailableByteCount.mockReturnValue(ESTIMATED_BYTE_COUNT - 1);

  await pressControl(EXPORT_LABEL);

  expect(sendArchive.mock.lastCall[0].signal.aborted).toBe(true);
});

test("keeps the file available when the save dialog is dismissed", async () => {
  const archiveFiles = await renderExport();
  archiveFiles.saveArchive.mockResolvedValue("dismissed");
  await pressControl(EXPORT_LABEL);

  await pressControl(SAVE_LABEL);

  expect(screen.getByRole("button", { name: SAVE_LABEL })).toBeEnabled();
});

test("reports a failed save", async () => {
  const archiveFiles = await renderExport();
  archiveFiles.saveArchive.mockRejectedValue(new Error("Read-only directory"));
  await pressControl(EXPORT_LABEL);

  await pressControl(SAVE_LABEL);

  expect(screen.getByText(/保存できませんでした/)).toBeOnTheScreen();
});

test("retries after an interrupted download", async () => {
  const archiveFiles = await renderExport();
  archiveFiles.writeArchive.mockRejectedValueOnce(new Error("Connection lost"));
  await pressControl(EXPORT_LABEL);

  await pressControl("もう一度ためす");

  expect(screen.getByText("データがまとまりました")).toBeOnTheScreen();
});

test("names a full disk as the cause", async () => {
  const archiveFiles = await renderExport();
  archiveFiles.getAvailableByteCount.mockReturnValue(ESTIMATED_BYTE_COUNT - 1);

  await pressControl(EXPORT_LABEL);

  expect(screen.getByText(/端末の空き容量がたりません/)).toBeOnTheScreen();
});

test("names being offline as the cause", async () => {
  await renderExport({ isConnected: false });

  await pressControl(EXPORT_LABEL);

  expect(screen.getByText("オフラインです")).toBeOnTheScreen();
});
