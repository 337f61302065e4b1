.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  min-height: 0;
  padding: 20px;
  background: var(--color-surface-muted);
}

.phone {
  width: 390px;
  height: min(844px, 100%);
  border-radius: 44px;
  background: Canvas;
  box-shadow:
    0 0 0 9px #0b0b0d,
    0 0 0 10px var(--color-border-strong),
    0 24px 60px #0005;
}

.panel {
  width: 320px;
  max-height: 100%;
  overflow-y: auto;
  border: 1px solid var(--color-border);
  border-radius: 20px;
  background: var(--color-surface);
  font-size: 14px;
}

.panel > * {
  display: grid;
  gap: 8px;
  padding: 14px 18px;
}

.panel > * + * {
  border-top: 1px solid var(--color-border);
}

.panel header {
  grid-template-columns: 40px 1fr;
  gap: 12px;
  align-items: center;
}

.panel header img {
  border-radius: 10px;
}

.panel h1 {
  font: 17px/24px PretendardStd-Bold;
}

.panel :is(p, .position label) {
  color: var(--color-text-secondary);
  font-size: 12px;
}

.panel :is(button, select, input[type='number']) {
  height: 32px;
  padding: 0 10px;
  border-radius: 8px;
  background: var(--color-surface-muted);
  color: var(--color-text-primary);
  font-size: 13px;
}

.panel button:is(:hover, [aria-pressed='true']) {
  background: var(--color-primary-subtle);
  color: var(--color-primary);
}

.panel :focus-visible {
  outline: 2px solid var(--color-primary);
}

.panel output {
  color: var(--color-text-secondary);
  font:
    12px/18px ui-monospace,
    monospace;
  overflow-wrap: anywhere;
}

.panel footer {
  grid-auto-flow: column;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
}

.field select {
  width: 144px;
}

.field [role='switch'] {
  width: 40px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 9px, #0000 10px) left / 24px
    no-repeat var(--color-border-strong);
  appearance: none;
  cursor: pointer;
  transition: background 120ms;
}

.field [role='switch']:checked {
  background-color: var(--color-pin-permanent);
  background-position: right;
}

.position {
  display: grid;
  grid-template-columns: 1fr 1fr auto;
  gap: 6px;
  align-items: end;
}

.position input {
  width: 100%;
}

.presets {
  display: flex;
  gap: 6px;
}

.panel .presets button {
  flex: auto;
  padding: 0;
  font-size: 12px;
}
