async function submitQuestion(page, question) {
  await page.getByRole("textbox", { name: "質問" }).fill(question);
  await page.getByRole("button", { name: "AIにきく" }).click();
}

function getAnswerCard(page) {
  return page.getByRole("article", { name: "AIの回答" });
}

/** Returns noon in JST of monthDay ("08-10") in the previous year. */
function getDateLastYear(monthDay) {
  const year = new Date().toLocaleDateString("en", { timeZone: "Asia/Tokyo", year: "numeric" });
  return `${year - 1}-${monthDay}T12:00:00+09:00`;
}

module.exports = { submitQuestion, getAnswerCard, getDateLastYear };
