export function getExpiryLabel(account) {
  return account.proAutoRenews ? "次回の更新日" : "有効期限";
}
