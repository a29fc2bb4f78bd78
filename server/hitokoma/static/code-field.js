/* global document */

// Progressive enhancement of the code step: mirrors the input's digits into one cell each.
const form = document.getElementById("code-form");
const input = document.getElementById("code");
const submitButton = form.querySelector(".submit-code");
const cellRow = form.querySelector(".code-cells");
const cells = [...cellRow.children];

function getDigits() {
  return input.value.normalize("NFKC").replace(/\D/g, "").slice(0, cells.length);
}

function renderCells() {
  const digits = getDigits();
  const currentIndex = Math.min(digits.length, cells.length - 1);
  cells.forEach((cell, index) => {
    cell.textContent = digits[index] ?? "";
    cell.classList.toggle("is-current", index === currentIndex);
  });
  submitButton.disabled = digits.length < cells.length;
}

function handleInput(event) {
  // Assigning the value during composition would interrupt the IME.
  if (!event.isComposing) input.value = getDigits();
  input.removeAttribute("aria-invalid");
  form.classList.remove("is-rejected");
  document.getElementById("field-error")?.remove();
  renderCells();
}

// The cells cover the caret, so it stays at the end. Typing replaces a rejected code.
function resetSelection() {
  const end = input.value.length;
  input.setSelectionRange(form.classList.contains("is-rejected") ? 0 : end, end);
}

input.addEventListener("input", handleInput);
input.addEventListener("compositionend", handleInput);
input.addEventListener("click", resetSelection);

cellRow.hidden = false;
form.classList.toggle("is-rejected", input.hasAttribute("aria-invalid"));
resetSelection();
renderCells();
