/* The app's light palette and type, and the defaults of plain elements. */

@font-face {
  font-family: Literata;
  font-weight: 200 900;
  font-display: swap;
  src: url('../../literata.ttf');
}

:root {
  --background: #faf8f5;
  --surface: #ffffff;
  --surface-variant: #f3efe8;
  --primary-container: #fbf1d2;
  --rubric-container: #fbeae5;
  --success-container: #e6f2e8;
  --divider: #e7e2db;
  --primary-outline: #e5d5a6;
  --on-surface: #302a26;
  --on-surface-variant: #675f58;
  --primary: #82620a;
  --rubric: #ab2b1d;
  --success: #2c6a44;
  --on-primary: #ffffff;
  --outline: #8c847b;

  --serif: Literata, Georgia, serif;
  --sans-serif: Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;

  --field-radius: 12px;
  --card-radius: 14px;
  --target-size: 44px;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

html {
  scroll-padding: 96px 0;
}

body {
  background: var(--background);
  color: var(--on-surface);
  font: 1rem/1.45 var(--sans-serif);
  overflow-wrap: anywhere;
  accent-color: var(--primary);
}

h1,
h2 {
  font-family: var(--serif);
  font-weight: 600;
  line-height: 1.25;
}
h1 {
  font-size: 1.875rem;
}
h2 {
  font-size: 1.25rem;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

a {
  color: var(--primary);
  text-decoration: none;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
button:disabled {
  cursor: default;
  opacity: 0.35;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

progress {
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--divider);
  appearance: none;
  vertical-align: middle;
}
progress::-webkit-progress-bar {
  background: var(--divider);
}
progress::-webkit-progress-value {
  background: var(--primary);
}
progress::-moz-progress-bar {
  background: var(--primary);
}

.muted {
  color: var(--on-surface-variant);
}
.help {
  color: var(--on-surface-variant);
  font-size: 0.875rem;
  font-weight: 400;
}
.eyebrow {
  color: var(--on-surface-variant);
  font: 700 0.75rem/1.35 var(--sans-serif);
  letter-spacing: 0.07em;
  text-transform: uppercase;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  min-height: 0;
  overflow: hidden;
  clip-path: inset(50%);
}
.skip-link:focus {
  position: fixed;
  z-index: 3;
  padding: 12px;
  background: var(--surface);
}
