@font-face {
  font-family: Inter;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600 700;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  accent-color: var(--primary);
}
* {
  box-sizing: border-box;
  min-width: 0;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--textPrimary);
  font:
    14px/1.4 Inter,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
p,
ul,
ol,
figure {
  margin: 0;
  padding: 0;
  list-style: none;
}
h1 {
  font-size: 22px;
}
h2 {
  font-size: 17px;
}
h3 {
  font-size: 15px;
}
small {
  color: var(--textSecondary);
  font-size: 12px;
  font-weight: 400;
}
label {
  display: grid;
  gap: 4px;
  font-size: 12px;
  font-weight: 600;
}
input,
select,
textarea {
  padding: 8px 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font:
    14px/1.4 Inter,
    sans-serif;
}
select {
  width: 100%;
  height: 38px;
}
button,
.button {
  flex: none;
  padding: 9px 14px;
  border: 0;
  border-radius: 10px;
  background: var(--surfaceMuted);
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  &:hover {
    filter: brightness(0.95);
  }
  &:disabled {
    opacity: 0.5;
    cursor: default;
  }
  &.primary,
  &[aria-pressed='true'] {
    background: var(--primary);
    color: var(--onPrimary);
  }
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.row {
  display: flex;
  align-items: center;
  gap: 8px;
}
.lines {
  display: grid;
}
.grow {
  flex: 1;
}
