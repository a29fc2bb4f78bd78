// A double tap would mail two codes, or redeem a code and then report it as used.
const RESUBMIT_DELAY_MILLISECONDS = 3000;

let isSubmitting = false;

document.addEventListener("submit", (event) => {
  if (isSubmitting) {
    event.preventDefault();
    return;
  }
  isSubmitting = true;
  window.setTimeout(() => (isSubmitting = false), RESUBMIT_DELAY_MILLISECONDS);
});
