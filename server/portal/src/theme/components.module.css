/* Mantine draws a blurred overlay on a loading button. */
.button::before {
  display: none;
}

.input {
  text-overflow: ellipsis;

  &:not([data-error], :focus, :focus-within) {
    border-color: var(--color-outline);
  }

  &:not([data-disabled]) {
    background-color: var(--color-card);
  }

  &[readonly] {
    background-color: var(--color-inset);
  }

  /* The value of a disabled field is still information. */
  &[data-disabled] {
    color: var(--color-text-secondary);
    opacity: 1;
  }

  &:focus-within {
    box-shadow: inset 0 0 0 1px var(--input-bd);
  }

  /* iOS zooms the page when a field with text under 16px receives focus. */
  @media (pointer: coarse) {
    font-size: 1rem;
  }
}

.inputLabel {
  margin-bottom: 0.25rem;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.inputLabel + .inputCaption {
  margin-top: -0.25rem;
}

.inputCaption {
  font-size: var(--mantine-font-size-xs);
  line-height: var(--mantine-line-height-xs);
}

.selectionControl:not(:checked, [data-checked], :disabled) {
  border-color: var(--color-outline);
}

.segmentedControl {
  background-color: light-dark(var(--color-neutral-surface), var(--mantine-color-dark-8));
}

.segmentLabel {
  padding: 0.5rem 1rem;
  font-weight: 600;
}

.option[data-combobox-selected] {
  color: var(--color-on-primary);
}

.alertMessage {
  color: inherit;
}

.day[data-today] {
  border-color: var(--color-outline);
}
