function createElement(tagName, cssText, textContent = "") {
  const element = Object.assign(document.createElement(tagName), { textContent });
  element.style.cssText = cssText;
  return element;
}

/** Stands in for a dialog of the operating system. Resolves to the outcome of the clicked choice. */
export function showSystemDialog({ title, message, choices }) {
  const dialog = createElement(
    "dialog",
    "width:270px;padding:0;border:0;border-radius:14px;font:14px system-ui;text-align:center"
  );
  dialog.ariaLabel = title;
  const buttons = choices.map(({ outcome, label }) => {
    const button = createElement(
      "button",
      "width:100%;height:44px;border:0;border-top:1px solid #ddd;background:none;color:#0a60d0;font:16px system-ui",
      label
    );
    button.addEventListener("click", () => dialog.close(outcome));
    return button;
  });
  dialog.append(
    createElement("h2", "margin:18px 16px 4px;font-size:16px", title),
    createElement("p", "margin:0 16px 18px", message),
    ...buttons
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener("close", () => {
      dialog.remove();
      resolve(dialog.returnValue || "cancelled");
    });
  });
}

/** Stands in for a notification banner. Returns its element, which a click removes. */
export function showSystemNotification({ title, body, onClick }) {
  const banner = createElement(
    "button",
    "position:fixed;z-index:100000;inset:8px 8px auto;width:calc(100% - 16px);padding:12px 16px;border:0;border-radius:20px;background:#f2f2f2;color:#111;box-shadow:0 6px 24px #0004;font:14px/1.5 system-ui;text-align:left"
  );
  banner.append(createElement("b", "display:block", title), body);
  banner.addEventListener("click", () => {
    banner.remove();
    onClick();
  });
  document.body.append(banner);
  return banner;
}
