.card {
  padding: 20px;
  border: 1px solid var(--outline-variant);
  border-radius: 22px;
  background: var(--surface);
}
.card:target {
  border-color: var(--accent);
}
.empty {
  padding-block: 48px;
  text-align: center;
}
.banner {
  padding: 12px 16px;
  border-radius: 14px;
}
.pill {
  justify-self: start;
  padding: 2px 10px;
  border-radius: 999px;
  font-size: 0.875rem;
  font-weight: 500;
  white-space: nowrap;
}
.banner,
.pill {
  background: color-mix(in srgb, var(--tone) 10%, var(--surface));
  color: var(--tone);
}
[data-tone] {
  --tone: var(--foreground-secondary);
}
[data-tone='success'],
[data-tone='confirmed'],
[data-tone='resolved'] {
  --tone: var(--success);
}
[data-tone='warning'],
[data-tone='requested'],
[data-tone='submitted'] {
  --tone: var(--warning);
}
[data-tone='acknowledged'],
[data-tone='scheduled'] {
  --tone: var(--info);
}
[data-tone='error'],
[data-tone='declined'],
[data-tone='rejected'] {
  --tone: var(--error);
}

button,
.button {
  display: inline-flex;
  min-height: 44px;
  align-items: center;
  justify-content: center;
  padding: 8px 20px;
  border: 0;
  border-radius: 999px;
  background: var(--foreground);
  color: var(--background);
  cursor: pointer;
  font:
    500 1rem Jost,
    sans-serif;
  text-decoration: none;
}
:is(button, .button):hover {
  opacity: 0.85;
}
.secondary {
  background: var(--surface-variant);
  color: var(--foreground);
}
.destructive {
  background: var(--error);
  color: var(--surface);
}
summary {
  width: fit-content;
  padding-block: 10px;
  color: var(--accent);
  cursor: pointer;
  font-size: 0.875rem;
  font-weight: 500;
}

.field {
  display: grid;
  align-content: start;
  gap: 4px;
}
.field > label,
legend {
  padding: 0;
  font-weight: 500;
}
.field-error {
  color: var(--error);
  font-size: 0.875rem;
}
input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 9px 14px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
textarea {
  resize: vertical;
}
[aria-invalid='true'] {
  border: 2px solid var(--error);
}
fieldset {
  padding: 0;
  border: 0;
}
.choice {
  display: flex;
  min-height: 44px;
  align-items: center;
  gap: 10px;
}
.choice input {
  width: 20px;
  min-height: 20px;
  accent-color: var(--accent);
}

.table-card {
  padding-block: 8px;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 12px 16px 12px 0;
  text-align: left;
  vertical-align: baseline;
}
td {
  border-top: 1px solid var(--outline-variant);
}
td a {
  font-weight: 500;
}
td time {
  white-space: nowrap;
}
.excerpt {
  display: -webkit-box;
  min-width: 200px;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.divided {
  padding: 0;
  list-style: none;
}
.divided > li {
  padding-block: 12px;
}
.divided > li + li {
  border-top: 1px solid var(--outline-variant);
}
.photo {
  display: block;
  width: 100%;
  max-height: 320px;
  border-radius: 14px;
  background: var(--surface-variant);
  object-fit: contain;
}
