:is(#panel, #system) {
  :is(button, select, label.button, [type='checkbox']):not(:disabled) {
    cursor: pointer;
  }
  :is(button, label.button):active {
    opacity: 0.7;
  }
  :focus-visible,
  label:has(> .unseen:focus-visible) {
    outline: 2px solid var(--info);
    outline-offset: 1px;
  }
  svg {
    flex: none;
  }
}

/* An input that its label stands for. */
.unseen {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  font-size: 0;
  opacity: 0;
  cursor: pointer;
}

.section {
  > h3 {
    padding: 0 14px 6px;
    color: var(--secondary);
    font:
      13px TextStrong,
      system-ui,
      sans-serif;
  }
  > div {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
    padding: 14px;
    border-radius: 18px;
    background: var(--card);
  }
}

.control {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 6px 12px;
  min-height: 28px;

  output {
    color: var(--secondary);
    overflow-wrap: anywhere;
  }
  :is(select, input[type='text']) {
    width: 164px;
    height: 30px;
    padding: 0 8px;
    border: 0;
    border-radius: 9px;
    background: var(--fill);
    color: inherit;
    font: inherit;
    font-size: 13px;
  }
  ::placeholder {
    color: var(--secondary);
  }
  [role='switch'] {
    width: 42px;
    height: 26px;
    margin: 0;
    border-radius: 13px;
    background: radial-gradient(circle, #fff 10.5px, transparent 11.5px) 0 / 26px no-repeat;
    background-color: color-mix(in srgb, var(--secondary) 45%, var(--card));
    transition: background 150ms;
    appearance: none;

    &:checked {
      background-color: var(--accent);
      background-position: 100%;
    }
  }
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--fill);

  label {
    position: relative;
    padding: 4px 10px;
    border-radius: 8px;
    font-size: 13px;
    white-space: nowrap;
  }
  label:has(:checked) {
    background: var(--text);
    color: var(--card);
  }
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 34px;
  padding: 4px 13px;
  border: 0;
  border-radius: 22px;
  background: var(--fill);
  color: var(--text);
  font:
    13px TextStrong,
    system-ui,
    sans-serif;

  .buttons > & {
    flex: auto;
  }
  &.danger {
    background: var(--dangerSoft);
    color: var(--danger);
  }
  &:disabled {
    opacity: 0.45;
  }
}

.close {
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--secondary);
}

.note {
  flex-basis: 100%;
  color: var(--secondary);
  font-size: 12.5px;

  &[role='alert'] {
    order: 1;
    color: var(--danger);
  }
}
