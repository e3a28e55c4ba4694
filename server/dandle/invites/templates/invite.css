/* The colours are the app's theme tokens. */
:root {
  --gradient: #ffb6c1, #e6e6fa, #b5f2c4;
  --surface: #ffffff;
  --shadow: #2e3a5912;
  --text: #2e3a59;
  --text-secondary: #5b6580;
  --primary: #2368b8;
  --on-primary: #ffffff;
  --primary-container: #e3eefb;
  --on-primary-container: #1d589c;
  --note-container: #ecebfc;
  --on-note-container: #5b4fc4;
  --berry: #b8235f;
  --rose: #f08ca4;
  --coral: #ff9a9e;
  --lilac: #b7b2ef;
  --leaf: #2e7d32;
}

@media (prefers-color-scheme: dark) {
  :root {
    --gradient: #55284a, #2b2a58, #17433c;
    --surface: #20253f;
    --shadow: #05060c33;
    --text: #eef0fa;
    --text-secondary: #b0b8d2;
    --primary: #8dbbf5;
    --on-primary: #0e2340;
    --primary-container: #213a5e;
    --on-primary-container: #b4d3fa;
    --note-container: #322f5e;
    --on-note-container: #c9c3fc;
    --berry: #ff7fab;
    --rose: #d9819b;
    --coral: #f29a9e;
    --lilac: #a8a2e8;
    --leaf: #6fc487;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 24px 16px;
  background: linear-gradient(160deg, var(--gradient));
  color: var(--text);
  font-family: Nunito, ui-rounded, system-ui, sans-serif;
  line-height: 1.45;
  text-align: center;
  text-wrap: balance;
}

main,
section {
  display: grid;
  gap: 12px;
}

main {
  width: 100%;
  max-width: 400px;
}

svg,
section {
  background: var(--surface);
  box-shadow: 0 2px 10px var(--shadow);
}

svg {
  width: 96px;
  padding: 14px;
  border-radius: 50%;
  overflow: visible;
}

section {
  padding: 24px;
  border-radius: 20px;
}

section p {
  color: var(--text-secondary);
}

.brand,
h1,
h2 {
  font-family: Fraunces, 'Iowan Old Style', Georgia, serif;
  font-weight: 600;
  line-height: 1.2;
}

.brand {
  margin-bottom: 8px;
  font-size: 1.5rem;
}

h1 {
  font-size: 1.75rem;
}

h2 {
  font-size: 1.25rem;
}

a {
  margin-top: 8px;
  padding: 15px 24px;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  text-decoration: none;
  outline-offset: 3px;
}

a.secondary {
  margin-top: 0;
  background: var(--primary-container);
  color: var(--on-primary-container);
}

a:active {
  opacity: 0.8;
}

code {
  padding: 12px 0;
  border-radius: 12px;
  background: var(--note-container);
  color: var(--on-note-container);
  font-family: inherit;
  font-size: 1.6rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  -webkit-user-select: all;
  user-select: all;
}

footer {
  padding: 4px 24px;
  font-size: 0.875rem;
}
