:root {
  color-scheme: light dark;
  --background: #fcf9f4;
  --surface: #ffffff;
  --header: #f4d5d4;
  --chip: #fae9e8;
  --chip-text: #8e3d4d;
  --text: #4a342a;
  --secondary-text: #735b4e;
  --border: #ede3d8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1d1715;
    --surface: #2a221f;
    --header: #3e282b;
    --chip: #452b2f;
    --chip-text: #f7c9ce;
    --text: #f6ede4;
    --secondary-text: #c6b3a6;
    --border: #3f3430;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font-family: "Zen Maru Gothic", "Hiragino Maru Gothic ProN", "Yu Gothic UI", sans-serif;
  line-height: 1.7;
  overflow-wrap: anywhere;
}

header {
  padding: 40px 20px 32px;
  border-radius: 0 0 32px 32px;
  background: var(--header);
  text-align: center;
}

nav,
main {
  max-width: 640px;
  margin: 24px auto;
  padding: 0 20px;
}

summary {
  color: var(--chip-text);
  font-weight: bold;
  cursor: pointer;
}

nav div {
  display: grid;
  grid-template-columns: 4.5em 1fr;
  align-items: baseline;
}

h2 {
  margin: 32px 0 12px;
  font-size: 1.25rem;
}

h3 {
  display: flex;
  justify-content: space-between;
  font-size: 1rem;
}

article {
  margin-bottom: 12px;
  padding: 6px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  break-inside: avoid;
}

header p,
small,
.place {
  color: var(--secondary-text);
  font-size: 0.85rem;
  font-weight: normal;
}

.photos {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px;
  overflow: hidden;
  border-radius: 18px;
}

/* With one or three photos, the first spans the row. */
.photos a:first-child:nth-last-child(odd) {
  grid-column: span 2;
}

.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: cover;
}

.text {
  padding: 12px 14px;
}

.note {
  margin-top: 6px;
  white-space: pre-wrap;
}

.favorite {
  color: var(--chip-text);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 10px;
  padding: 0;
  list-style: none;
}

.chips li > * {
  display: block;
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--chip);
  color: var(--chip-text);
  font-size: 0.8rem;
  font-weight: bold;
  text-decoration: none;
}
