:root {
  color-scheme: light dark;
  --page: light-dark(#e8edf4, #080e1c);
  --surface: light-dark(#fff, #1e293b);
  --control: light-dark(#f1f5f9, #283548);
  --border: light-dark(#dbe2ec, #334155);
  --text: light-dark(#0f172a, #f8fafc);
  --text-secondary: light-dark(#526178, #a3b1c6);
  --primary: light-dark(#2563eb, #60a5fa);
  --on-primary: light-dark(#fff, #0f172a);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font: 13px/18px Inter-Regular;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px 24px;
}

.phone-frame {
  position: relative;
  width: 410px;
  height: clamp(588px, 100vh - 32px, 864px);
  overflow: hidden;
  border: 10px solid light-dark(#0f172a, #334155);
  border-radius: 54px;
  background: var(--surface);
  box-shadow: 0 24px 48px rgb(15 23 42 / 25%);
}

@media (width >= 800px) {
  .phone-frame {
    position: sticky;
    top: 16px;
  }
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.background-overlay {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  gap: 16px;
  background: rgb(15 23 42 / 82%);
  backdrop-filter: blur(12px);
  color: #fff;
  font: 17px Inter-SemiBold;
}

aside {
  flex: 1 1 280px;
  max-width: 900px;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 4px 0 14px;
}

h1 {
  font: 20px/26px Inter-Bold;
}

h2,
strong {
  font: 13px/18px Inter-SemiBold;
}

h2 {
  margin-bottom: 2px;
  font-size: 14px;
}

.hint {
  color: var(--text-secondary);
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(250px, 1fr));
  gap: 0 12px;
}

section {
  display: grid;
  gap: 5px;
  margin-bottom: 12px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 30px;
}

.buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 5px;
}

button,
select,
.primary {
  min-height: 30px;
  padding: 5px 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--control);
  color: var(--text);
  font: 12px/18px Inter-Medium;
  cursor: pointer;
}

select {
  flex: none;
  width: 132px;
}

section[aria-label='Permissions'] select {
  width: 96px;
}

button:hover,
select:hover {
  border-color: var(--primary);
}

button:active {
  background: var(--border);
}

.primary {
  margin-top: 4px;
  padding: 8px;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font: 13px/18px Inter-SemiBold;
  text-align: center;
  text-decoration: none;
}

.copy::after {
  content: '\e14d';
  margin-left: 6px;
  color: var(--text-secondary);
  font-family: MaterialIcons-Regular;
  vertical-align: bottom;
}

input {
  accent-color: var(--primary);
  cursor: pointer;
}

input[role='switch'] {
  width: 36px;
  height: 22px;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, #fff 8px, transparent 9px) left / 22px no-repeat #94a3b8;
  transition: background 0.15s;
}

input[role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}

.chip {
  padding: 2px 8px;
  border-radius: 10px;
  background: light-dark(#ecfdf5, #0f302f);
  color: light-dark(#047857, #6ee7b7);
  font: 11px Inter-SemiBold;
}

ul {
  display: grid;
  gap: 6px;
  padding: 0;
}

li,
.notification {
  display: grid;
  gap: 4px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

li {
  padding: 10px;
  border-radius: 10px;
  background: var(--control);
}

.notification {
  padding: 0;
  border: 0;
  font: inherit;
  text-align: left;
}
