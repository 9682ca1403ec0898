html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  -webkit-font-smoothing: antialiased;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text input. The app marks the focused field itself. */
input:not(.picker input),
textarea {
  outline: none;
}

/*
 * On a phone, text and inputs wrap at their parent's width and shrink only with `flexShrink`, then
 * even below their content. Both have `dir` here.
 */
:where([dir]) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/*
 * A desktop browser has no safe area, and a page cannot set env(safe-area-inset-*). This gives the
 * element that measures those variables the insets of a phone.
 */
[style*='safe-area-inset-top'] {
  padding: 48px 0 24px !important;
}

/* Black over a light screen and white over a dark one, since StatusBar does nothing in a browser. */
.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
}

.status-bar,
.home-indicator {
  position: absolute;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.status-bar {
  inset: 0 0 auto;
  height: 48px;
  mask-image: url('#status-bar-glyphs');
}

.home-indicator {
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
}

.picker {
  box-sizing: border-box;
  width: calc(100% - 24px);
  max-width: none;
  margin: auto 12px 32px;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#fff, #1e293b);
  color-scheme: light;
}

.picker.dark {
  color-scheme: dark;
}

.picker::backdrop {
  background: rgb(15 23 42 / 50%);
}

.picker form {
  display: grid;
  gap: 8px;
}

.picker input,
.picker button {
  min-height: 52px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#f1f5f9, #283548);
  font: 16px Inter-SemiBold;
}

.picker input {
  margin-bottom: 8px;
  padding: 12px 20px;
  font-size: 28px;
}

.picker button[type='submit'] {
  background: #2563eb;
  color: #fff;
}
