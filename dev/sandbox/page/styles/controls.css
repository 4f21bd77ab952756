.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.row {
  display: flex;
  align-items: center;
  gap: 10px;
}

.rows {
  padding: 0;
  list-style: none;
}

.rows:empty {
  display: none;
}

.rows > li + li {
  margin-top: 8px;
  padding-top: 8px;
  border-top: 1px solid var(--hairline);
}

.grow {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

.truncate {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.muted,
label,
legend {
  color: var(--muted);
  font-size: 13px;
}

.icon {
  font: 20px/1 MaterialDesignIcons;
}

.avatar {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--fill);
  font-weight: 600;
}

.badge,
.notice {
  background: var(--tone-fill, var(--fill));
  color: var(--tone-text, var(--text));
}

.badge {
  display: inline-block;
  padding: 1px 8px;
  border-radius: 99px;
  font-size: 12px;
  font-weight: 600;
}

.notice {
  padding: 10px 12px;
  border-radius: 12px;
  font-size: 13px;
  overflow-wrap: anywhere;
}

.empty {
  padding: 24px 16px;
  border: 1px dashed var(--hairline);
  border-radius: 12px;
  color: var(--muted);
  font-size: 13px;
  text-align: center;
}

button,
input,
select {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font:
    500 14px Inter,
    sans-serif;
}

input,
select {
  width: 100%;
  margin-top: 6px;
  text-overflow: ellipsis;
}

select {
  padding-right: 36px;
  appearance: none;
  background: var(--surface) url('./chevron.svg') no-repeat right 10px center /
    20px;
}

button {
  font-weight: 600;
  cursor: pointer;
  transition: opacity 200ms;
}

button:hover {
  opacity: 0.8;
}

button:active,
button:disabled {
  opacity: 0.5;
}

button:disabled {
  cursor: default;
}

button.primary {
  padding: 0 20px;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
}

button.plain {
  padding: 0;
  border: 0;
  font: inherit;
  text-align: left;
}

button.copy {
  display: flex;
  align-items: center;
  gap: 8px;
  border: 0;
  font-size: 17px;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.06em;
}

.copy .icon {
  font-size: 18px;
}

.copy-icon {
  color: var(--link);
}

.copy-code {
  background: var(--fill);
}

.copy-accent {
  background: var(--accent);
  color: var(--on-accent);
}

fieldset,
legend {
  min-width: 0;
  padding: 0;
  border: 0;
}

.inline-form {
  display: flex;
  align-items: end;
  gap: 8px;
}

.field-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px 8px;
}

.pill-switch {
  display: flex;
  margin-top: 6px;
  padding: 4px;
  border-radius: 99px;
  background: var(--fill);
}

.pill-switch label {
  position: relative;
  flex: 1;
  border-radius: 99px;
  font-weight: 500;
  line-height: 36px;
  text-align: center;
  transition: background 200ms;
}

.pill-switch input {
  position: absolute;
  inset: -4px 0;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.pill-switch label:has(:checked) {
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
}

.pill-switch label:has(:focus-visible) {
  outline: 2px solid var(--link);
}
