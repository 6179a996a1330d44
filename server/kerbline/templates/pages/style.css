:root {
  color-scheme: light dark;
  --background: #f0ede7;
  --card: #ffffff;
  --fill: #f7f4ef;
  --outline: #e2ddd6;
  --text: #1b1916;
  --secondary-text: #6d6359;
  --accent: #0056f4;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #060b18;
    --card: #0d1424;
    --fill: #0a1020;
    --outline: #ffffff12;
    --text: #ffffff;
    --secondary-text: #8a9ab5;
    --accent: #60a5fa;
  }
}

body {
  margin: 0;
  padding: 12vh 16px 32px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 Inter, system-ui, sans-serif;
}

main {
  max-width: 26rem;
  margin: 0 auto;
}

section {
  padding: 24px;
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: var(--card);
}

h1 {
  margin: 0;
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.2;
}

code {
  display: block;
  padding: 14px 8px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--fill);
  font: 0.875rem ui-monospace, Menlo, Consolas, monospace;
  text-align: center;
  overflow-wrap: anywhere;
  -webkit-user-select: all;
  user-select: all;
}

.brand {
  color: var(--accent);
  font-size: 1.5rem;
  font-weight: 800;
  text-align: center;
}

.button {
  display: block;
  margin: 24px 0;
  padding: 15px;
  border-radius: 16px;
  background: #1a6bff;
  color: #ffffff;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button:active {
  transform: scale(0.96);
}

.hint {
  color: var(--secondary-text);
  font-size: 0.875rem;
  text-align: center;
}
