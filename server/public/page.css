/* The colours are the app's. Each tone class sets the text, fill and border of a tinted part. */
:root {
  --background: #f8fafc;
  --surface: #ffffff;
  --border: #e2e8f0;
  --control-border: #cbd5e1;
  --text: #0f172a;
  --secondary: #5b6b82;
  --primary: #2563eb;
  --on-primary: #ffffff;
  --error: #b91c1c;
}

.info {
  --tone: #1d4ed8;
  --tone-fill: #eff6ff;
  --tone-border: #dbeafe;
  --tone-solid: #1d4ed8;
}

.success {
  --tone: #047857;
  --tone-fill: #ecfdf5;
  --tone-border: #a7f3d0;
  --tone-solid: #047857;
}

.warning {
  --tone: #b45309;
  --tone-fill: #fffbeb;
  --tone-border: #fde68a;
  --tone-solid: #b45309;
}

.danger {
  --tone: #b91c1c;
  --tone-fill: #fef2f2;
  --tone-border: #fecaca;
  --tone-solid: #b91c1c;
}

.neutral {
  --tone: #475569;
  --tone-fill: #f1f5f9;
  --tone-border: #e2e8f0;
  --tone-solid: #475569;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --surface: #1e293b;
    --border: #334155;
    --control-border: #475569;
    --text: #f8fafc;
    --secondary: #a3b1c6;
    --primary: #60a5fa;
    --on-primary: #0f172a;
    --error: #fca5a5;
  }

  .info {
    --tone: #93c5fd;
    --tone-fill: #172a4d;
    --tone-border: #1e3a8a;
  }

  .success {
    --tone: #6ee7b7;
    --tone-fill: #0f302f;
    --tone-border: #065f46;
  }

  .warning {
    --tone: #fcd34d;
    --tone-fill: #332a1a;
    --tone-border: #78350f;
  }

  .danger {
    --tone: #fca5a5;
    --tone-fill: #3a1a25;
    --tone-border: #7f1d1d;
  }

  .neutral {
    --tone: #cbd5e1;
    --tone-fill: #283548;
    --tone-border: #334155;
  }
}

/* Base */

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
  -webkit-text-size-adjust: 100%;
}

#page {
  display: flex;
  flex: 1;
  flex-direction: column;
  width: 100%;
  max-width: 36rem;
  margin-inline: auto;
}

main {
  padding: 16px;
}

footer {
  margin: 0 auto 20px;
}

footer a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

h1 {
  font-size: clamp(1.5rem, 7vw, 2rem);
  line-height: 1.2;
  letter-spacing: -0.025em;
  text-wrap: balance;
}

h2,
strong {
  font-size: 1rem;
  font-weight: 600;
}

ol,
ul {
  padding-left: 1.375em;
}

li + li,
ul + p {
  margin-top: 4px;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.secondary {
  color: var(--secondary);
}

.caption,
dt {
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

.sentence-case::first-letter {
  text-transform: uppercase;
}

.user-text {
  white-space: pre-line;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

/* Layout */

.stack {
  display: grid;
  gap: 12px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  container-type: inline-size;
}

.row > div {
  flex: 1;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  /* Responding reloads the page at this element, which then scrolls only if it is out of view. */
  scroll-margin-top: 60vh;
}

.actions > * {
  display: flex;
  flex: 1 1 content;
  min-width: calc(50% - 6px);
}

.actions:not(:has(*)) {
  display: none;
}

.banner {
  display: grid;
  gap: 6px;
  padding: 28px 20px 24px;
  border-radius: 0 0 24px 24px;
  background: var(--tone-solid);
  color: #ffffff;
}

.banner-label {
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.02em;
  text-transform: uppercase;
}

.status {
  display: grid;
  gap: 12px;
  width: 100%;
  max-width: 26rem;
  margin: auto;
  padding: 40px 20px;
  text-align: center;
}

.status > .stack {
  margin-top: 12px;
  text-align: start;
}

.status-icon {
  display: grid;
  place-items: center;
  width: 104px;
  height: 104px;
  margin: 0 auto 12px;
  border: 1px solid var(--tone-border);
  border-radius: 50%;
  background: var(--tone-fill);
  color: var(--tone);
}

.status-icon .icon {
  width: 48px;
  height: 48px;
}

@media (min-width: 36rem) {
  .banner {
    margin: 32px 16px 0;
    padding-inline: 24px;
    border-radius: 24px;
  }
}

/* Components */

.card,
.notice {
  display: grid;
  gap: 4px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  font-size: 0.9375rem;
}

.card {
  box-shadow: 0 1px 2px rgb(15 23 42 / 5%);
}

.card.stack {
  gap: 12px;
}

.notice {
  border-color: var(--tone-border);
  background: var(--tone-fill);
}

.notice h2 {
  color: var(--tone);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  padding: 10px 8px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.notice .icon,
.button .icon {
  margin-right: 0.4em;
  vertical-align: -0.25em;
}

.button:hover {
  filter: brightness(0.96);
}

.button:active {
  opacity: 0.75;
}

.button.primary {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
}

.button.danger,
.button.success {
  border-color: transparent;
  background: var(--tone-solid);
  color: #ffffff;
}

.button.outline {
  border-color: var(--control-border);
  background: none;
  color: var(--tone);
}

.button.outline.danger {
  border-color: var(--tone-border);
}

.button.plain {
  border-color: transparent;
  background: none;
  color: var(--secondary);
}

.confirmation {
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 52px;
  border: 1px solid var(--tone-border);
  border-radius: 12px;
  background: var(--tone-fill);
  color: var(--tone);
  font-size: 0.9375rem;
  font-weight: 600;
}

.tile,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: var(--tone-fill);
  color: var(--tone);
}

.avatar {
  border-radius: 50%;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 15px;
  font-weight: 600;
}

.chip {
  padding: 3px 10px;
  border-radius: 1rem;
  background: var(--tone-fill);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
}

.live::before {
  content: '';
  display: inline-block;
  width: 0.67em;
  height: 0.67em;
  margin-right: 0.4em;
  border-radius: 50%;
  background: currentColor;
}

.quote {
  font-size: 1.125rem;
  font-weight: 500;
}

.position {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 2px 8px;
}

.position strong {
  user-select: all;
}

.readings {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.readings > div {
  flex: 1 1 auto;
}

.readings > div:first-child {
  flex-basis: 8.25em;
}

.readings dd {
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

.photo {
  display: block;
  width: 100%;
  border-radius: 12px;
  background: var(--background);
}

a > .photo {
  aspect-ratio: 1;
  object-fit: contain;
}

.stale-warning {
  display: block;
  background: #fcd34d;
  color: #0f172a;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.stale-warning:not(:empty) {
  padding: 10px 16px;
}

#connection-status {
  position: sticky;
  top: 0;
  z-index: 1;
}

/* A page that is not being updated must not claim to be live. */
#connection-status:not(:empty) ~ #page .live {
  display: none;
}

@media (scripting: none) {
  .live {
    display: none;
  }
}

/* live-updates.js gives this class to an element that it inserts. */
@media (prefers-reduced-motion: no-preference) {
  .inserted {
    animation: fade-in 300ms ease-out;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

/* The width is in `em`, so enlarged text also drops the icons of rows. */
@container (max-width: 17em) {
  .tile,
  .avatar {
    display: none;
  }
}

/* Forms */

.field {
  display: grid;
  gap: 6px;
}

.field label {
  font-size: 0.875rem;
  font-weight: 600;
}

.field input {
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--secondary);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}

.field input[aria-invalid='true'] {
  border-color: var(--error);
}

.field-error {
  color: var(--error);
  font-size: 0.875rem;
}
