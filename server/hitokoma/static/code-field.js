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

// The cells cover the real caret, so a tap must not move it.
function moveCaretToEnd() {
  input.setSelectionRange(input.value.length, input.value.length);
}

// New digits replace a rejected code, while Backspace corrects it.
function clearRejectedCode(event) {
  const isInsertion = event.type === "compositionstart" || Boolean(event.data);
  if (isInsertion && !event.isComposing && form.classList.contains("is-rejected")) input.value = "";
}

input.addEventListener("beforeinput", clearRejectedCode);
input.addEventListener("compositionstart", clearRejectedCode);
input.addEventListener("input", handleInput);
input.addEventListener("compositionend", handleInput);
input.addEventListener("click", moveCaretToEnd);

cellRow.hidden = false;
form.classList.toggle("is-rejected", input.hasAttribute("aria-invalid"));
moveCaretToEnd();
renderCells();
