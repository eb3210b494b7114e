/* The look that LOOK.md describes. */
:root {
  color-scheme: light dark;
  --ground: light-dark(#ffffff, #081226);
  --raised: light-dark(#eaeff7, #16264a);
  --text: light-dark(#0b1f4b, #f4f7fc);
  --quiet: light-dark(#3b4a68, #bcc8e0);
  --header: light-dark(#0b1f4b, #16264a);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  font:
    1rem/1.4 system-ui,
    sans-serif;
  color: var(--text);
  background: var(--ground);
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.6rem;
  font-weight: 800;
}
h2 {
  font-size: 1.25rem;
  font-weight: 800;
}
h3 {
  font-size: 1.05rem;
}
.quiet {
  color: var(--quiet);
  font-size: 0.875rem;
}
.typed,
.notice p {
  white-space: pre-wrap;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;
  padding: 16px clamp(16px, 2vw, 32px);
  color: #ffffff;
  background: var(--header);
}
header h1 {
  margin-right: auto;
}
nav,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
  padding: 24px clamp(16px, 2vw, 32px);
}

button,
.button,
input {
  min-width: 44px;
  min-height: 44px;
  max-width: 100%;
  padding: 6px 14px;
  border: 2px solid var(--text);
  border-radius: 22px;
  font: inherit;
  font-weight: 700;
  color: var(--text);
  background: var(--ground);
}
button,
.button {
  cursor: pointer;
}
button:hover,
.button:hover {
  background: var(--raised);
}
button:disabled {
  opacity: 0.25;
  cursor: default;
}
button.next {
  min-height: 56px;
  border-color: #ff9a2e;
  border-radius: 28px;
  color: #0b1f4b;
  background: #ff9a2e;
}
:focus-visible,
.button:has(:focus-visible) {
  outline: 3px solid #ff9a2e;
  outline-offset: 2px;
}

dialog {
  width: min(28rem, 100%);
  margin: auto;
  padding: 24px;
  border: 0;
  border-radius: 24px;
  font-weight: 400;
  color: var(--text);
  background: var(--ground);
}
dialog::backdrop {
  background: rgb(0 0 0 / 60%);
}
dialog form {
  display: grid;
  gap: 16px;
}

.sign-in {
  display: grid;
  gap: 16px;
  width: min(24rem, 100%);
  margin: 32px auto;
}
.sign-in label {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  font-weight: 700;
}
.sign-in input {
  min-height: 52px;
  border-radius: 12px;
  font-weight: 400;
}

.notice {
  display: grid;
  gap: 8px;
  width: 100%;
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 600;
  background: var(--raised);
}
.alerts {
  position: sticky;
  top: 0;
  z-index: 1;
}
.alerts .notice {
  border-radius: 0;
}
.done,
.completed .chip {
  color: light-dark(#07502b, #a6f0c1);
  background: light-dark(#d9f5e3, #0c3520);
}
.caution,
.skipped .chip {
  color: light-dark(#5c3a00, #ffdd99);
  background: light-dark(#ffedc2, #3d2a05);
}
.danger {
  color: light-dark(#8c1111, #ffc4bd);
  background: light-dark(#ffe6e3, #47110e);
}
.deletions .actions {
  justify-content: space-between;
}
.empty {
  padding: 48px 0;
  font-size: 1.2rem;
  font-weight: 700;
  text-align: center;
}

.upload {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.upload .button {
  position: relative;
  display: flex;
  align-items: center;
}
.upload input {
  position: absolute;
  inset: 0;
  opacity: 0;
  cursor: pointer;
}

.crews {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(25rem, 100%), 1fr));
  gap: 32px;
}
.crews > section {
  max-width: 48rem;
}
.crew-title {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 16px;
  padding: 10px 20px;
  border-radius: 24px;
  font-weight: 700;
  color: var(--ground);
  background: var(--text);
}
.route {
  padding: 0;
  list-style: none;
}
.route li {
  display: flex;
  gap: 12px;
  padding: 12px 0 12px 10px;
  background: linear-gradient(var(--text), var(--text)) 26px 0 / 8px 100% no-repeat;
}
.route li:last-child {
  background-size: 8px 24px;
}
.station {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border: 4px solid var(--text);
  border-radius: 50%;
  font-size: 15px;
  font-weight: 700;
  color: var(--ground);
  background: var(--text);
}
.scheduled .station {
  color: var(--text);
  background: var(--ground);
}
.stop {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}
.stop-title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.stop-title > :first-child {
  flex: 1 1 9rem;
}
.stop-title .actions > button {
  padding: 0 12px;
  border-width: 1px;
}
.chip {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 1rem;
  font-size: 0.875rem;
  font-weight: 700;
}
.scheduled .chip {
  background: var(--raised);
}
blockquote {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--raised);
}
.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 12px;
}
.photos img {
  width: 96px;
  height: 72px;
  margin-right: 4px;
  border-radius: 8px;
  object-fit: cover;
}
