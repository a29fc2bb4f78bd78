const { API_URL } = require("./environment");

/** Resolves to the bytes of account's archive. */
async function downloadArchive(request, account) {
  const response = await request.get(`${API_URL}/archive`, {
    headers: { Authorization: `Bearer ${account.session.access_token}` },
    failOnStatusCode: true
  });
  return response.body();
}

/** In the import sheet, picks a file with the bytes in buffer. */
async function pickArchive(page, buffer) {
  const fileChooserPromise = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "ファイルをえらぶ" }).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({ name: "hitokoma.zip", mimeType: "application/zip", buffer });
}

module.exports = { downloadArchive, pickArchive };
