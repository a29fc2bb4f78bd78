import { HTTP_STATUS } from "../../api/client";

const CAUSES_BY_CODE = {
  storage_full: "サーバーの空き容量がたりません。\n時間をおいて、お試しください。",
  archive_damaged: "ファイルがこわれているか、\nZIP形式ではありません。",
  archive_entries_missing:
    "entries.json が見つかりません。\n書き出したファイルをえらんでください。",
  archive_entries_invalid:
    "entries.json の内容が正しくありません。\n編集する前のファイルをえらんでください。",
  archive_version_unsupported:
    "対応していないバージョンのファイルです。\nもう一度書き出してください。",
  archive_photo_invalid: "こわれた写真か、たりない写真があります。\nもう一度書き出してください。",
  archive_too_large: "読み込める大きさ（64GB・20万件）の\n上限をこえています。"
};

export function getImportErrorMessage(error) {
  // A proxy rejects a large body without the server's error code.
  const code = error.status === HTTP_STATUS.contentTooLarge ? "archive_too_large" : error.code;
  if (code in CAUSES_BY_CODE) return `${CAUSES_BY_CODE[code]}\nいまの日記は、そのままです。`;
  return "通信状況をたしかめて、お試しください。\nやりなおしても、記録は重複しません。";
}
