.card {
  display: flex;
  flex-direction: column;
  gap: 2px;
  padding: 12px 16px;
  border-radius: 20px;
  background: var(--card);
}
.card h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 4px;
}
.card p {
  padding: 4px 0;
}
.card-icon {
  display: grid;
  place-items: center;
  width: 26px;
  height: 26px;
  border-radius: 50%;
  background: var(--tonal);
  color: var(--on-tonal);
}

.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  min-height: 30px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: auto;
  padding-top: 4px;
}
.actions .button {
  flex: auto;
}

.button {
  padding: 7px 10px;
  border: 0;
  border-radius: 10px;
  background: var(--inset);
  color: var(--text);
  font: inherit;
  font-family: var(--semibold);
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button.tonal {
  background: var(--tonal);
  color: var(--on-tonal);
}
.button.danger {
  color: var(--danger);
}
.button:hover {
  filter: brightness(0.96);
}
.button:active {
  filter: brightness(0.88);
}
.button:disabled {
  visibility: hidden;
}

.switch {
  width: 38px;
  height: 22px;
  margin: 0;
  padding: 3px;
  border-radius: 11px;
  background: var(--outline);
  appearance: none;
  cursor: pointer;
}
.switch::before {
  content: "";
  display: block;
  width: 16px;
  height: 16px;
  border-radius: 50%;
  background: var(--card);
  transition: margin-left 150ms;
}
.switch:checked {
  background: var(--primary);
}
.switch:checked::before {
  margin-left: 16px;
}

.slider {
  width: 55%;
  margin-left: auto;
  accent-color: var(--primary);
}
.slider-value {
  width: 38px;
  color: var(--secondary-text);
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.segments {
  display: flex;
  min-width: 184px;
  padding: 2px;
  border-radius: 10px;
  background: var(--inset);
}
.segments label {
  position: relative;
  flex: auto;
  padding: 3px 8px;
  border-radius: 8px;
  color: var(--secondary-text);
  font-size: 12px;
  font-family: var(--semibold);
  text-align: center;
}
.segments label:has(:checked) {
  background: var(--primary);
  color: var(--on-primary);
}
.segments label:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.pairing-code {
  display: flex;
  justify-content: space-between;
  align-items: center;
  padding: 6px 6px 6px 12px;
  border-radius: 14px;
  background: var(--inset);
}
.pairing-code output {
  font: 22px/28px var(--monospace);
  letter-spacing: 0.16em;
  user-select: all;
}
.pairing-code output:empty::before {
  content: "······";
  color: var(--outline);
}

.login {
  padding: 1px 0;
}
.login span {
  text-transform: capitalize;
}
.login code {
  display: block;
  text-align: right;
  overflow-wrap: anywhere;
  user-select: all;
}
.login code + code {
  color: var(--secondary-text);
}
