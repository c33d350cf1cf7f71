:root {
  --page: #030a17;
  --header: #071d47;
  --card: #001435;
  --panel: #041641;
  --field: #0b1f57;
  --track: #07256d;
  --ink: #ffffff;
  --quiet: #86a7d2;
  --accent: #00bbff;
  --selected: #0059ff;
  --primary: linear-gradient(90deg, #0022ff, #0072e5);
  --good: #00ffc3;
  --waiting: #f5a623;
  --fault: #ff5c93;
  --danger: #c70049;
  --radius: 16px;
  --gap: 12px;
  --target: 44px;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--ink);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
p,
dl,
dd {
  margin: 0;
}

h1 {
  font-size: 1.75rem;
}

h2 {
  font-size: 1.125rem;
  font-weight: 600;
}

a {
  color: var(--accent);
  text-underline-offset: 3px;
}

code {
  color: var(--accent);
  font-size: 1.25rem;
  user-select: all;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

h1:focus {
  outline: none;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  max-width: 1080px;
  margin: 0 auto;
  padding: 28px 20px 64px;
}

main.narrow {
  max-width: 420px;
  padding-top: 18vh;
  text-align: center;
}

button {
  min-height: var(--target);
  padding: 0 18px;
  border: 0;
  border-radius: 14px;
  background: var(--field);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}

button:hover {
  filter: brightness(1.15);
}

button:active,
button[aria-disabled='true'] {
  opacity: 0.7;
}

button.primary {
  background: var(--primary);
  color: var(--ink);
}

button.danger {
  background: var(--danger);
  color: var(--ink);
}

label {
  display: grid;
  gap: 6px;
  color: var(--quiet);
  text-align: start;
}

input,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 12px 14px;
  border: 0;
  border-radius: 14px;
  background: var(--field);
  color: var(--ink);
  font: inherit;
}

textarea {
  resize: vertical;
}

dialog {
  width: 480px;
  padding: 24px;
  border: 1.5px solid var(--selected);
  border-radius: 28px;
  background: var(--card);
  color: inherit;
}

dialog::backdrop {
  background: rgb(0 0 0 / 70%);
}
