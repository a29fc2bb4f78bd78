/** On the paywall, starts a purchase and clicks choiceLabel in the stand-in store's dialog. */
async function answerStoreDialog(page, choiceLabel) {
  await page.getByRole("button", { name: "プラスをはじめる" }).click();
  await page
    .getByRole("dialog", { name: "テスト用ストア" })
    .getByRole("button", { name: choiceLabel })
    .click();
}

/** On the paywall, subscribes and closes the confirmation. */
async function purchaseSubscription(page) {
  await answerStoreDialog(page, "購入する");
  await page.getByRole("button", { name: "つづける", exact: true }).click();
}

module.exports = { answerStoreDialog, purchaseSubscription };
