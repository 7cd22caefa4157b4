:root {
  color-scheme: light dark;
  --page: #f3f3f8;
  --card: #ffffff;
  --raised: #f8f8fc;
  --border: rgb(0 0 0 / 7%);
  --outline: #86868f;
  --text: #0c0c14;
  --secondary: #5c5c66;
  --brand: #ea6c0a;
  --brand-text: #a84b00;
  --on-brand: #0c0c14;
  --danger: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #09090e;
    --card: #13131b;
    --raised: #191921;
    --border: rgb(255 255 255 / 13%);
    --outline: #6b6b76;
    --text: #f2f2f7;
    --secondary: #a1a1aa;
    --brand: #f97316;
    --brand-text: #f97316;
    --danger: #f87171;
  }
}

* {
  box-sizing: border-box;
}

body {
  max-width: 27.5rem;
  margin: 0 auto;
  padding: clamp(16px, 6vh, 64px) 20px 24px;
  background: var(--page) radial-gradient(22rem 16rem at 50% 0, rgb(249 115 22 / 14%), transparent)
    no-repeat;
  color: var(--text);
  font:
    1rem/1.55 'DM Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
h1 {
  font-family: Sora, system-ui, sans-serif;
  font-weight: 800;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  margin-bottom: 24px;
  font-size: 1.1875rem;
}

header b {
  color: var(--brand-text);
  font-weight: inherit;
}

svg {
  flex: none;
  width: 40px;
  fill: none;
  stroke: var(--brand);
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
}

main {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card) linear-gradient(var(--brand) 3px, transparent 3px) no-repeat;
}

h1 {
  margin: 0 0 8px;
  font-size: 1.4375rem;
  line-height: 1.4;
}

p {
  margin: 0 0 20px;
  color: var(--secondary);
}

strong {
  display: block;
  color: var(--text);
}

label {
  display: block;
  margin-bottom: 8px;
  font-size: 0.9375rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  border-radius: 14px;
  font: inherit;
}

input {
  min-height: 56px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  background: var(--raised);
  color: inherit;
}

input:focus {
  outline: 2px solid var(--brand);
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

#code {
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 0.3em;
  text-align: center;
}

#problem {
  margin: 8px 0 0;
  color: var(--danger);
  font-size: 0.9375rem;
  font-weight: 600;
}

button {
  min-height: 52px;
  margin-top: 16px;
  padding: 8px 16px;
  border: 0;
  background: var(--brand);
  color: var(--on-brand);
  font-weight: 700;
  cursor: pointer;
}

button.quiet {
  margin: 8px 0 -8px;
  padding: 8px 0;
  background: none;
  color: var(--brand-text);
  font-weight: 600;
  text-decoration: underline;
}

button:active {
  opacity: 0.75;
}

code {
  color: var(--secondary);
  font-size: 0.8125rem;
}
