const MESSAGES_BY_CODE = {
  invalid_email: "メールアドレスの形式をたしかめてください。",
  invalid_code: "コードがちがうか、期限が切れています。",
  invalid_request: "入力した内容をたしかめてください。",
  email_in_use: "このアドレスは、ほかのアカウントで使われています。",
  rate_limited: "回数の上限になりました。1時間ほどおいて、お試しください。",
  mail_unavailable: "メールを送れませんでした。少しおいて、お試しください。"
};

/** Returns undefined when error is null. */
export function getEmailErrorMessage(error) {
  if (error === null) return undefined;
  return MESSAGES_BY_CODE[error.code] ?? "通信できませんでした。もう一度お試しください。";
}
