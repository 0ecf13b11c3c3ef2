@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 400;
  src: url('@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-400-normal.woff2');
}
@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 500;
  src: url('@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-500-normal.woff2');
}
@font-face {
  font-family: 'IBM Plex Sans';
  font-weight: 600;
  src: url('@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-600-normal.woff2');
}
@font-face {
  font-family: 'IBM Plex Mono';
  font-weight: 500;
  src: url('@fontsource/ibm-plex-mono/files/ibm-plex-mono-latin-500-normal.woff2');
}

/* The values are those of LOOK.md. */
:root {
  color-scheme: light dark;
  --ground: light-dark(#f5f8fc, #0a1f3c);
  --surface: light-dark(#ffffff, #0f294d);
  --wash: light-dark(#e6eefa, #173863);
  --grid: light-dark(#e1e9f5, #14315a);
  --rule: light-dark(#c9d6e8, #27497a);
  --outline: light-dark(#6f86a8, #7396c6);
  --ink: light-dark(#0c2347, #eef5ff);
  --soft: light-dark(#48608a, #a9c1e4);
  --accent: light-dark(#1247c4, #9ccbff);
  --on-accent: light-dark(#ffffff, #06172f);
  --open: light-dark(#9a4a00, #ffc266);
  --danger: light-dark(#b4232a, #ff9d96);
  --good: light-dark(#0b6b4b, #7fe0b5);
  --mono: 'IBM Plex Mono', ui-monospace, monospace;
  --hairline: 1px solid var(--rule);
  --grid-paper:
    linear-gradient(var(--grid) 1px, transparent 0) center / 24px 24px,
    linear-gradient(90deg, var(--grid) 1px, transparent 0) center / 24px 24px;
}

[data-tone='accent'] {
  --tone: var(--accent);
}
[data-tone='open'] {
  --tone: var(--open);
}
[data-tone='danger'] {
  --tone: var(--danger);
}
[data-tone='good'] {
  --tone: var(--good);
}
[data-tone='soft'] {
  --tone: var(--soft);
}
[data-tone] strong[role='status'] {
  color: var(--tone);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--ground);
  color: var(--ink);
  font:
    400 14px/1.45 'IBM Plex Sans',
    system-ui,
    sans-serif;
}
h1 {
  font-size: 28px;
  font-weight: 600;
  line-height: 1.25;
  letter-spacing: -0.01em;
}
h3,
strong {
  font-size: inherit;
  font-weight: 600;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

.soft {
  color: var(--soft);
}
.mono {
  font: 500 12px/1.45 var(--mono);
}
.caption {
  color: var(--soft);
  font: 500 12px/1.45 var(--mono);
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.panel {
  border: var(--hairline);
  border-radius: 2px;
  background: var(--surface);
}
.list > * + * {
  border-top: var(--hairline);
}
.empty {
  padding: 24px 16px;
  color: var(--soft);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
}
.spread {
  justify-content: space-between;
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before {
    transition: none !important;
  }
  .drawing * {
    animation: none !important;
  }
}
