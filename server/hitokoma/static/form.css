input,
button {
  border: 0;
  font: inherit;
}

label {
  display: block;
  margin-bottom: 8px;
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 1.54;
}

.field,
.code-cells span {
  border: 1px solid var(--border-strong);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text-primary);
}

.field {
  display: block;
  width: 100%;
  min-height: 54px;
  padding: 0 16px;
  /* iOS zooms in on a focused field whose text is smaller than 16px. */
  font-size: 1rem;
}

.field::placeholder {
  color: var(--text-secondary);
  opacity: 1;
}

.field:focus,
.field:focus + .code-cells .is-current {
  border-color: var(--primary);
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

.field[aria-invalid],
.code-field .field[aria-invalid] + .code-cells span {
  border-color: var(--danger);
  outline: 2px solid var(--danger);
  outline-offset: -2px;
}

.field-error {
  display: flex;
  gap: 4px;
  margin-top: 8px;
  color: var(--danger);
  font-size: 0.8125rem;
  line-height: 1.54;
}

.field-error .icon {
  margin-top: 0.25em;
}

.hint {
  margin-top: 8px;
  color: var(--text-secondary);
  font-size: 0.75rem;
  line-height: 1.5;
  text-align: center;
}

.divider {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 16px 0;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  line-height: 1.54;
}

.divider::before,
.divider::after {
  content: "";
  flex: 1;
  border-top: 1px solid var(--border);
}

.button,
.text-button {
  display: flex;
  align-items: center;
  justify-content: center;
  border-radius: 999px;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
  transition: scale 100ms;
  -webkit-tap-highlight-color: transparent;
}

.button {
  gap: 6px;
  width: 100%;
  min-height: 54px;
  margin-top: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1rem;
}

.button:disabled {
  background: var(--surface-muted);
  color: var(--text-secondary);
  pointer-events: none;
}

.button:active,
.text-button:active {
  opacity: 0.9;
}

@media (prefers-reduced-motion: no-preference) {
  .button:active,
  .text-button:active {
    scale: 0.97;
  }
}

.destructive-button {
  background: var(--danger);
  color: var(--on-danger);
}

.apple-button {
  background: var(--apple);
  color: var(--on-apple);
}

.apple-button::before {
  content: "";
  width: 20px;
  height: 20px;
  background: currentColor;
  mask: url("images/apple-logo.svg") center / contain no-repeat;
}

.text-buttons {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 8px;
  margin-top: 8px;
}

.text-button {
  min-height: 44px;
  padding: 0 16px;
  background: none;
  color: var(--primary);
}

/* Code step. code-field.js reveals the cells; without it the input stays a plain field. */

.code-field {
  position: relative;
  font-size: 1.5rem;
  font-weight: 700;
}

.code-field .field {
  min-height: 60px;
  font-size: inherit;
  letter-spacing: 0.4em;
  text-align: center;
}

.code-field + .button {
  margin-top: 20px;
}

.code-field + .field-error {
  justify-content: center;
}

.code-cells:not([hidden]) {
  position: absolute;
  inset: 0;
  display: flex;
  gap: 8px;
  background: var(--background);
  pointer-events: none;
}

.code-cells span {
  display: grid;
  flex: 1;
  place-items: center;
}

.field:focus + .code-cells .is-current:empty::after {
  content: "";
  height: 1em;
  border-left: 2px solid var(--primary);
}

.replace-code,
.is-rejected .submit-code,
.is-rejected .resend-code {
  display: none;
}

.is-rejected .replace-code {
  display: flex;
}
