@font-face {
  font-family: "Zen Maru Gothic";
  font-weight: 500;
  font-display: swap;
  src: url("fonts/ZenMaruGothic-500Medium.woff2") format("woff2");
}

@font-face {
  font-family: "Zen Maru Gothic";
  font-weight: 700;
  font-display: swap;
  src: url("fonts/ZenMaruGothic-700Bold.woff2") format("woff2");
}

:root {
  --background: #fcf9f4;
  --surface: #ffffff;
  --surface-muted: #f5eee5;
  --text-primary: #4a342a;
  --text-secondary: #735b4e;
  --primary: #a6505f;
  --on-primary: #ffffff;
  --primary-container: #fae9e8;
  --danger: #b2352a;
  --on-danger: #ffffff;
  --danger-container: #fceae5;
  --border: #ede3d8;
  --border-strong: #9a8474;
  --apple: #000000;
  --on-apple: #ffffff;
  --shadow-card: 0 4px 16px #6b463014;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1d1715;
    --surface: #2a221f;
    --surface-muted: #372d29;
    --text-primary: #f6ede4;
    --text-secondary: #c6b3a6;
    --primary: #eba9b1;
    --on-primary: #3b1a20;
    --primary-container: #452b2f;
    --danger: #ff9f92;
    --on-danger: #3f120c;
    --danger-container: #482622;
    --border: #3f3430;
    --border-strong: #8f7c71;
    --apple: #ffffff;
    --on-apple: #000000;
    --shadow-card: 0 0 0 1px var(--border);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
  padding: 0 20px;
  background: var(--background);
  color: var(--text-primary);
  font:
    500 0.9375rem/1.67 "Zen Maru Gothic",
    "Hiragino Maru Gothic ProN",
    sans-serif;
  line-break: strict;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

main {
  flex: 1;
  width: 100%;
  margin: 0 auto;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.42;
}

h2 {
  font-size: 1.0625rem;
  line-height: 1.42;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

header {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 48px 0 24px;
  text-align: center;
}

header.compact {
  padding: 24px 0 20px;
}

header p {
  color: var(--text-secondary);
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 16px;
  padding: 24px 0 16px;
}

footer a {
  color: var(--text-secondary);
  font-size: 0.75rem;
  line-height: 44px;
}

.panel {
  max-width: 400px;
  word-break: auto-phrase;
}

.card,
.warning {
  padding: 20px;
  border-radius: 24px;
}

.card {
  background: var(--surface);
  box-shadow: var(--shadow-card);
}

.card > p + p,
.warning p {
  margin-top: 8px;
}

.card + .warning,
.warning + form {
  margin-top: 20px;
}

.warning {
  background: var(--danger-container);
  font-size: 0.8125rem;
}

.warning h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--danger);
}

.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.app-icon {
  width: 84px;
  height: 84px;
  margin-bottom: 12px;
  border-radius: 20px;
}

.mascot {
  position: relative;
  width: 108px;
  height: 108px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--primary-container);
}

.mascot img {
  width: 96px;
  height: 96px;
  margin-top: 6px;
}

.mascot-badge {
  position: absolute;
  right: -8px;
  bottom: 0;
  width: 38px;
  height: 38px;
  padding: 8px;
  border: 3px solid var(--background);
  border-radius: 50%;
  overflow: visible;
  background: var(--primary) padding-box;
  color: var(--on-primary);
}

.document {
  max-width: 680px;
  padding-top: 32px;
}

.document > * + * {
  margin-top: 12px;
}

.document h2 {
  margin-top: 32px;
}

.document :is(ol, ul) {
  padding-left: 1.5em;
}

.document ul.card {
  padding-left: calc(20px + 1.25em);
}

.document li + li {
  margin-top: 4px;
}

.document dt {
  font-weight: 700;
}

.document dd {
  color: var(--text-secondary);
}

.document dd + dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
