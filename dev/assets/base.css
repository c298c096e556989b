@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url(fonts/inter/400Regular/Inter_400Regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url(fonts/inter/600SemiBold/Inter_600SemiBold.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url(fonts/inter/700Bold/Inter_700Bold.ttf);
}
@font-face {
  font-family: 'JetBrains Mono';
  src: url(fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf);
}

* {
  box-sizing: border-box;
  min-width: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/20px Inter,
    sans-serif;
}
h1,
h2,
h3,
p,
ul,
fieldset {
  margin: 0;
  padding: 0;
  border: 0;
  list-style: none;
}
h2 {
  font-size: 20px;
  line-height: 26px;
  font-weight: 600;
  letter-spacing: -0.01em;
}
h3,
strong {
  font-size: 15px;
  font-weight: 600;
}
a {
  color: inherit;
  text-decoration: none;
}
button,
input,
select,
textarea {
  color: var(--text);
  font:
    14px/20px Inter,
    sans-serif;
}
input,
select,
textarea {
  min-height: 44px;
  padding: 11px 12px;
  border: 1px solid var(--hairline);
  border-radius: 10px;
  background: var(--bar);
}

.field {
  display: grid;
  gap: 6px;
  color: var(--text-supporting);
  font-size: 12px;
  line-height: 16px;
}
.supporting {
  color: var(--text-supporting);
  font-size: 12px;
  line-height: 18px;
}
.mono {
  font-family: 'JetBrains Mono', monospace;
}
.error {
  color: var(--negative);
  font-size: 13px;
  overflow-wrap: anywhere;
}
.error:empty {
  display: none;
}
.row {
  display: flex;
  align-items: center;
  gap: 8px;
}
.wrap {
  flex-wrap: wrap;
}
.grow {
  flex: 1;
}
.stack {
  display: grid;
  gap: 12px;
  align-content: start;
}
.card {
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--card);
}
.padded {
  padding: 16px;
}
.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 44px;
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--hairline);
  border-radius: 22px;
  background: var(--card);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
  transition:
    opacity 160ms ease-out,
    border-color 160ms ease-out;
  &:hover {
    border-color: var(--accent);
  }
  &:active,
  &:disabled {
    opacity: 0.6;
  }
  &.round {
    padding: 0;
  }
  &.primary {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--on-accent);
  }
  &.danger {
    border-color: var(--negative);
    background: var(--negative);
    color: var(--on-accent);
  }
  &.tinted,
  &[aria-pressed='true'] {
    border-color: var(--tone, var(--accent));
    color: var(--tone, var(--accent-text));
    background: color-mix(in srgb, var(--tone, var(--accent)) var(--tint), transparent);
  }
}
