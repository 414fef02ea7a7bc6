html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone has no scroll bars that take space, and a field shows its own focus. */
* {
  scrollbar-width: none;
}

input,
textarea,
[tabindex='-1'] {
  outline: none;
}

/* 200% text, with the limits that the Text component sets on a phone. */
html.large-text {
  font-size: 200%;
}

html.large-text .text-tab-title {
  font-size: 56px;
  line-height: 62px;
}

html.large-text .text-title {
  font-size: 42px;
  line-height: 48px;
}

html.large-text .text-compact-title {
  font-size: 33px;
  line-height: 39px;
}

html.large-text .text-subtitle {
  font-size: 28px;
  line-height: 36px;
}

html.large-text .text-caption {
  font-size: 13px;
  line-height: 18px;
}

html.large-text .text-display {
  font-size: 48px;
  line-height: 57px;
}

html.large-text .text-figure {
  font-size: 37px;
  line-height: 48px;
}

/* Stand-ins for system dialogs. */
.system-dialog {
  box-sizing: border-box;
  width: min(320px, 88vw);
  margin: auto;
  padding: 22px;
  border: 0;
  border-radius: 22px;
  color-scheme: light dark;
  font:
    16px / 22px Jost_400Regular,
    sans-serif;
  overflow-wrap: anywhere;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.system-dialog h2 {
  margin: 0 0 6px;
  font:
    19px / 24px Jost_500Medium,
    sans-serif;
}

.system-dialog form {
  display: grid;
  gap: 8px;
  margin-top: 18px;
}

.system-dialog button {
  min-height: 44px;
  border-radius: 22px;
  background: rgb(128 128 128 / 16%);
  font-family: Jost_500Medium, sans-serif;
}

.system-dialog .destructive {
  color: light-dark(#9f1d35, #f2909f);
}

.picker-input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

/* The phone frame of a wide window. */
.frame-page {
  display: flex;
  flex: 1;
  gap: 56px;
  align-items: center;
  justify-content: center;
  color-scheme: light dark;
  background: light-dark(#e6ddcd, #30261d);
  color: light-dark(#231910, #f2ebdd);
  font:
    15px / 22px Jost_400Regular,
    sans-serif;
}

.frame-page iframe {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #17110c;
  border-radius: 40px;
  box-shadow: 0 24px 60px rgb(35 25 16 / 30%);
}

.frame-controls {
  display: grid;
  gap: 14px;
  width: 240px;
  max-height: 100vh;
  overflow-y: auto;
}

.frame-controls h1 {
  font:
    40px / 44px CormorantGaramond_600SemiBold,
    serif;
}

.frame-controls label {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}

.frame-controls select {
  width: 150px;
  padding: 7px 10px;
  border-radius: 12px;
  background: light-dark(#ffffff, #231b14);
}

.frame-controls input {
  width: 20px;
  height: 20px;
  accent-color: #a64b28;
}

.frame-controls :focus-visible {
  outline: 2px solid currentcolor;
}

.frame-controls a {
  text-decoration: underline;
}

/* Tailwind's reset would override the colour that react-native-web sets from `placeholderTextColor`. */
#root ::placeholder,
#root :placeholder-shown {
  color: var(--placeholderTextColor);
}
