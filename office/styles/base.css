/* The look that LOOK.md describes: its colours, type and controls. */
:root {
  color-scheme: light dark;
  --ground: light-dark(#ffffff, #081226);
  --raised: light-dark(#eaeff7, #16264a);
  --rule: light-dark(#c9d3e4, #33466f);
  --text: light-dark(#0b1f4b, #f4f7fc);
  --quiet: light-dark(#3b4a68, #bcc8e0);
  --header: light-dark(#0b1f4b, #16264a);
  --navy: #0b1f4b;
  --next: #ff9a2e;
  --done: light-dark(#07502b, #a6f0c1);
  --done-ground: light-dark(#d9f5e3, #0c3520);
  --caution: light-dark(#5c3a00, #ffdd99);
  --caution-ground: light-dark(#ffedc2, #3d2a05);
  --danger: light-dark(#8c1111, #ffc4bd);
  --danger-ground: light-dark(#ffe6e3, #47110e);
  --gutter: clamp(12px, 2vw, 32px);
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
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.2;
}
h2 {
  font-size: 1.2rem;
  font-weight: 800;
}
h3 {
  font-size: 1rem;
}
a {
  color: inherit;
  text-underline-offset: 3px;
}
svg {
  flex: none;
}
svg.lucide {
  width: 1.15em;
  height: 1.15em;
  stroke-width: 2.75;
}
:focus-visible,
.button:has(:focus-visible) {
  outline: 3px solid currentColor;
  outline-offset: 2px;
}

button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 44px;
  min-height: 44px;
  max-width: 100%;
  padding: 4px 16px;
  border: 2px solid var(--text);
  border-radius: 22px;
  outline-color: var(--text) !important;
  font: inherit;
  font-weight: 700;
  color: var(--text);
  background: var(--ground);
  text-decoration: none;
  cursor: pointer;
}
:is(button, .button).plain {
  padding-inline: 12px;
  border-color: transparent;
  outline-color: currentColor !important;
  color: inherit;
  background: transparent;
}
:is(button, .button).next {
  border-color: var(--next);
  color: var(--navy);
  background: var(--next);
}
:is(button, .button).danger {
  border-color: currentColor;
}
:is(button, .button):hover {
  box-shadow: inset 0 0 0 100px color-mix(in srgb, currentColor 10%, transparent);
}
:is(button, .button):active {
  box-shadow: inset 0 0 0 100px color-mix(in srgb, currentColor 22%, transparent);
}
button:is(:disabled, [aria-disabled='true']) {
  opacity: 0.35;
  box-shadow: none;
  cursor: default;
}
button[aria-busy='true'] {
  cursor: progress;
}

input,
select,
textarea {
  min-width: 0;
  max-width: 100%;
  min-height: 44px;
  padding: 8px 12px;
  border: 2px solid var(--quiet);
  border-radius: 12px;
  font: inherit;
  color: var(--text);
  background: var(--ground);
}
input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 20px;
  height: 20px;
  min-height: 0;
  accent-color: var(--text);
  cursor: pointer;
}
[aria-invalid='true'] {
  border-color: var(--danger);
}
::placeholder {
  color: var(--quiet);
}
textarea {
  resize: vertical;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  padding: 0;
  font-weight: 700;
}

table {
  width: 100%;
  border-collapse: collapse;
  overflow-wrap: break-word;
}
th,
td {
  padding: 8px 12px 8px 0;
  border-bottom: 1px solid var(--rule);
  text-align: left;
}
thead th {
  border-bottom: 2px solid var(--text);
  font-size: 0.875rem;
}
hr {
  border: 0;
  border-top: 1px solid var(--rule);
}
