@font-face {
  font-family: 'Cormorant Garamond';
  font-weight: 600;
  font-display: swap;
  src: url('serif.ttf');
}
@font-face {
  font-family: Jost;
  font-weight: 400;
  font-display: swap;
  src: url('sans.ttf');
}
@font-face {
  font-family: Jost;
  font-weight: 500;
  font-display: swap;
  src: url('sans-medium.ttf');
}
@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 500;
  font-display: swap;
  src: url('mono.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--foreground);
  color-scheme: light dark;
  font:
    1rem/1.45 Jost,
    sans-serif;
  font-variant-numeric: lining-nums;
  overflow-wrap: break-word;
}
h1,
h2 {
  font-family: 'Cormorant Garamond', serif;
  font-weight: 600;
  line-height: 1.12;
}
h1 {
  font-size: 2.5rem;
}
h2 {
  font-size: 1.75rem;
}
strong {
  font-weight: 500;
}
a {
  color: var(--accent);
  text-underline-offset: 3px;
}
ul {
  padding-left: 20px;
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.label,
th {
  color: var(--foreground-secondary);
  font:
    500 0.6875rem/1.6 'JetBrains Mono',
    monospace;
  letter-spacing: 0.11em;
  text-transform: uppercase;
}
.supporting {
  color: var(--foreground-secondary);
  font-size: 0.875rem;
}
.figure {
  font-size: 1.375rem;
  font-weight: 500;
}
.large-figure {
  font-size: 2.5rem;
  font-weight: 500;
  line-height: 1.1;
}
.typed-text {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.site-header,
main,
.site-footer {
  max-width: 1120px;
  margin-inline: auto;
  padding-inline: 20px;
}
.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 28px;
  padding-block: 16px;
}
.site-header nav {
  display: flex;
  flex-grow: 1;
  flex-wrap: wrap;
  gap: 4px;
}
.site-header nav a {
  padding: 10px 14px;
  border-radius: 999px;
  color: var(--foreground-secondary);
  font-weight: 500;
  text-decoration: none;
}
.site-header nav a:hover {
  background: var(--surface-variant);
}
.site-header nav a[aria-current] {
  background: var(--foreground);
  color: var(--background);
}
.wordmark {
  display: flex;
  align-items: center;
  gap: 10px;
  font:
    600 1.75rem/1 'Cormorant Garamond',
    serif;
}
.site-footer {
  padding-block: 8px 32px;
}
.site-footer a {
  padding-block: 12px;
  color: var(--foreground-secondary);
  font-size: 0.875rem;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding-block: 20px 40px;
}
.narrow :is(.site-header, main, .site-footer) {
  max-width: 680px;
}
.narrow main h2 {
  margin-top: 12px;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.row.spread {
  justify-content: space-between;
}
.row.baseline-end {
  align-items: end;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 230px), 1fr));
  gap: 16px;
}
.with-sidebar {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}
@media (min-width: 860px) {
  .with-sidebar {
    grid-template-columns: minmax(0, 1fr) 380px;
  }
}
@media (max-width: 420px) {
  .site-header nav {
    gap: 0;
    font-size: 0.875rem;
  }
  .site-header nav a {
    padding: 12px 10px;
  }
}
