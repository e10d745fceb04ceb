:root {
  --plum: #4b1d6b;
  --night: #2b0540;
  --gold: #da9306;
  --bright-gold: #f4b400;
  --on-plum: #ffffff;
  --muted-on-plum: #dddddd;
  --shade: rgb(20 0 32 / 55%);
}

:root,
.gate .card {
  color-scheme: light;
  --page: #f8f5fb;
  --card: #ffffff;
  --border: #d9d2e1;
  --field: #ffffff;
  --field-border: #9a8aa9;
  --tint: #efe8f5;
  --text: #111827;
  --heading: #2b0540;
  --muted: #4b5563;
  --accent-text: #8a5b00;
  --chosen: #2b0540;
  --on-chosen: #ffffff;
  --good: #166534;
  --good-tint: #dcfce7;
  --warning: #713f12;
  --warning-tint: #fef3c7;
  --bad: #b91c1c;
  --bad-tint: #fee2e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --page: #2b0540;
    --card: #3a0a57;
    --border: #4d1670;
    --field: #2b0540;
    --field-border: #8d63a8;
    --tint: #4d1670;
    --text: #ffffff;
    --heading: #ffffff;
    --muted: #dddddd;
    --accent-text: #f4b400;
    --chosen: #da9306;
    --on-chosen: #2b0540;
    --good: #4ade80;
    --good-tint: #14382c;
    --warning: #facc15;
    --warning-tint: #4a2a2a;
    --bad: #fca5a5;
    --bad-tint: #5c1238;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

html {
  /* Keeps a focused control clear of sticky headings and the action bar. */
  scroll-padding: 64px 0 132px;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

h1,
h2 {
  color: var(--heading);
  line-height: 1.25;
}

h1 {
  font-size: clamp(1.1875rem, 5vw, 1.5rem);
  font-weight: 800;
}

h2 {
  font-size: 1.0625rem;
}

ul,
ol,
fieldset {
  padding: 0;
  border: 0;
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

.detail,
.error {
  color: var(--muted);
  font-size: 0.8125rem;
}

.error {
  color: var(--bad);
  font-weight: 600;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
