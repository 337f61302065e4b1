* {
  box-sizing: border-box;
  margin: 0;
  -webkit-tap-highlight-color: transparent;
}

[hidden] {
  display: none !important;
}

html,
body {
  height: 100%;
}

body {
  background: var(--background);
  color: var(--text-primary);
  font:
    1rem/1.5 Pretendard,
    system-ui,
    sans-serif;
  letter-spacing: -0.01em;
}

main,
form {
  display: flex;
  flex-direction: column;
}

main {
  max-width: 480px;
  min-height: 100%;
  margin: 0 auto;
  padding: 16px 20px;
}

form {
  flex: 1;
}

footer {
  margin-top: auto;
  padding-top: 16px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 24px;
  color: var(--primary);
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

h1 {
  font-size: 1.75rem;
  line-height: 2.25rem;
  letter-spacing: -0.02em;
}

.description {
  margin: 8px 0 24px;
  color: var(--text-secondary);
  overflow-wrap: anywhere;
}

strong {
  color: var(--text-primary);
  font-weight: 600;
}

label,
.hint,
.error,
.confirmation {
  font-size: 0.875rem;
  line-height: 1.25rem;
}

label {
  margin-bottom: 8px;
  font-weight: 600;
}

.hint,
.error:not(:empty),
.confirmation:not(:empty) {
  margin-top: 8px;
}

.hint {
  color: var(--text-secondary);
}

.error {
  color: var(--danger);
}

.error:not(:empty) + .hint {
  display: none;
}

.confirmation {
  color: var(--success);
}

input,
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  letter-spacing: inherit;
  appearance: none;
}

#email-input {
  width: 100%;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--field-color, var(--border-strong));
  border-radius: 8px;
  outline: 0;
  caret-color: var(--primary);
}

#email-input::placeholder {
  color: var(--text-secondary);
}

/* One real input covers the cells, so paste and code autofill work natively. */
.code-field {
  position: relative;
}

#code-input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  outline: 0;
  color: transparent;
  caret-color: transparent;
}

#code-input::selection {
  background: transparent;
}

#code-cells {
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 8px;
}

#code-cells span {
  display: grid;
  place-items: center;
  min-height: 60px;
  border: 1px solid var(--field-color, var(--border-strong));
  border-radius: 12px;
  font-size: 1.5rem;
  font-weight: 700;
}

[aria-invalid='true'],
[aria-invalid='true'] + #code-cells {
  --field-color: var(--danger);
}

#email-input:focus,
#code-input:focus + #code-cells .active {
  border-color: var(--field-color, var(--primary));
  box-shadow: inset 0 0 0 1px var(--field-color, var(--primary));
}

#code-input:focus + #code-cells .active:empty::after {
  content: '';
  width: 2px;
  height: 28px;
  background: var(--primary);
  animation: blink 1.1s step-end infinite;
}

.code-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 16px;
  margin-top: 8px;
}

button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  border-radius: 8px;
  font-weight: 600;
  cursor: pointer;
}

button:active:enabled {
  opacity: 0.7;
}

button:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

button:disabled {
  color: var(--text-secondary);
  cursor: default;
}

.text-button {
  min-height: 48px;
  padding: 0;
  color: var(--primary);
  font-size: 0.9375rem;
  font-variant-numeric: tabular-nums;
}

.text-button:disabled {
  font-weight: 400;
}

.primary-button {
  width: 100%;
  min-height: 56px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1.125rem;
}

.primary-button:disabled {
  background: var(--surface-muted);
}

[aria-busy='true']::before {
  content: '';
  width: 1.1em;
  height: 1.1em;
  box-sizing: border-box;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes blink {
  50% {
    opacity: 0;
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

/* Leaves room for the field and its button above a small phone's keyboard. */
@media (max-height: 420px) {
  .brand {
    display: none;
  }

  .description {
    margin-bottom: 12px;
  }
}
