import {
  MAX_NOTE_LENGTH,
  MAX_PHOTOS_PER_ENTRY,
  MAX_PLACE_NAME_LENGTH,
  MAX_QUESTION_LENGTH,
  MAX_TAG_LENGTH,
  MAX_TAGS_PER_ENTRY
} from "../constants/limits";

export const STORAGE_ERROR_MESSAGE = "保存できませんでした。端末の空き容量をご確認ください。";

function buildTextMessages(fieldLabel, maxLength) {
  return {
    tooLong: `${fieldLabel}は${maxLength}文字までです`,
    invalidCharacters: `${fieldLabel}に、使えない文字がふくまれています`
  };
}

/** The text for each field and error code of `validateEntry`. */
export const FIELD_MESSAGES = {
  content: { empty: "写真かひとことを追加してください" },
  note: buildTextMessages("ひとこと", MAX_NOTE_LENGTH),
  placeName: buildTextMessages("場所", MAX_PLACE_NAME_LENGTH),
  tags: {
    ...buildTextMessages("タグ", MAX_TAG_LENGTH),
    tooMany: `タグは${MAX_TAGS_PER_ENTRY}個までです`
  },
  photoIds: { tooMany: `写真は${MAX_PHOTOS_PER_ENTRY}枚までです` },
  occurredAt: { future: "未来の日時はえらべません" }
};

export const QUESTION_MESSAGES = buildTextMessages("質問", MAX_QUESTION_LENGTH);

/** Returns the text for the first error in a `validateEntry` result, or undefined. */
export function getFirstErrorMessage(errorCodes) {
  return Object.entries(errorCodes).map(([field, code]) => FIELD_MESSAGES[field][code])[0];
}

const PHOTO_MESSAGES = {
  unreadable: "写真を読み込めませんでした。ほかの写真をえらんでください。",
  tooLarge: "写真が大きすぎます。小さくしてから、えらんでください。"
};

export function getPhotoErrorMessage(error) {
  return PHOTO_MESSAGES[error.reason] ?? `写真を${STORAGE_ERROR_MESSAGE}`;
}
