const CONTENT_TOO_LARGE_STATUS = 413;

const MESSAGES_BY_CODE = {
  archive_damaged: "ファイルがこわれているか、\nZIP形式ではありません。",
  archive_entries_missing:
    "entries.json が見つかりません。\nひとこまで書き出したファイルをえらんでください。",
  archive_entries_invalid:
    "entries.json の内容が正しくありません。\n編集する前のファイルをえらんでください。",
  archive_version_unsupported:
    "対応していないバージョンのファイルです。\nもう一度書き出してください。",
  archive_photo_invalid: "こわれた写真か、たりない写真があります。\nもう一度書き出してください。",
  archive_too_large: "ファイルの大きさか件数が、\n読み込める上限をこえています。"
};

/** Returns why the server rejected the archive, or undefined when the file is not at fault. */
export function getArchiveRejectionMessage(error) {
  // A proxy rejects a large body without the server's error code.
  const code = error.status === CONTENT_TOO_LARGE_STATUS ? "archive_too_large" : error.code;
  return MESSAGES_BY_CODE[code];
}
