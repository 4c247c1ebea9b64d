/* The colours, spacing and radii are those of frontend/theme/. */
:root {
  color-scheme: light dark;
  --background: #fbf7ef;
  --surface: #ffffff;
  --surface-muted: #f4ede0;
  --primary-soft: #fdebc4;
  --primary: #f5a915;
  --on-primary: #241a12;
  --accent-text: #a04a06;
  --text: #241a12;
  --text-muted: #6e6052;
  --danger: #b3372b;
  --highlight: #241a12;
  --on-highlight: #fbf3e4;
  --on-highlight-muted: #bbab97;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #16110c;
    --surface: #241c15;
    --surface-muted: #32281e;
    --primary-soft: #43300f;
    --accent-text: #f7b838;
    --text: #fbf3e4;
    --text-muted: #bbab97;
    --danger: #f28b7d;
    --highlight: #32281e;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 34rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 24px 16px 8px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.45 Figtree, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.25rem;
  font-weight: 700;
}

main {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 16px;
}

footer {
  display: flex;
  justify-content: center;
  font-size: 0.8125rem;
}

footer a {
  padding: 13px 12px;
  color: var(--text-muted);
}

h1 {
  font-size: 1.75rem;
  line-height: 1.15;
  text-wrap: balance;
}

h2 {
  font-size: 1.0625rem;
}

a {
  color: var(--accent-text);
}

ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

label {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--text-muted);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input[aria-invalid] {
  border-color: var(--danger);
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.card {
  display: grid;
  gap: 12px;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 2px 12px rgb(36 26 18 / 6%);
}

.hero {
  padding: 32px 24px;
  border-radius: 28px;
  background: var(--highlight);
  color: var(--on-highlight);
  text-align: center;
}

.hero p {
  color: var(--on-highlight-muted);
}

.glasses {
  display: flex;
  justify-content: center;
  gap: 12px;
  margin-bottom: 8px;
}

.invite-code {
  padding: 12px 8px;
  border-radius: 16px;
  background: var(--primary-soft);
  color: var(--accent-text);
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-align: center;
  -webkit-user-select: all;
  user-select: all;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.secondary {
  background: var(--surface-muted);
  color: var(--text);
}

.button.danger {
  background: var(--danger);
  color: var(--surface);
}

.muted {
  color: var(--text-muted);
}

.note {
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
}
