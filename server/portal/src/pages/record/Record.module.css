.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1rem;
  overflow-wrap: anywhere;

  @media print, (width >= 48em) {
    grid-template-columns: minmax(0, 1fr) clamp(19.5rem, 35%, 26rem);
  }
}

.column > * + * {
  margin-top: 1rem;
}

@media print {
  .column > * {
    border: 1px solid var(--color-outline);
    border-radius: var(--mantine-radius-sm);
    box-shadow: none;
    box-decoration-break: clone;
  }

  :where(.column > *, .column li) {
    break-inside: avoid;
  }
}

.userText {
  white-space: pre-line;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  align-self: center;
  gap: 0.5rem clamp(1rem, 4vw, 2rem);
  margin: 0;

  dd {
    margin: 0;
    font-size: var(--mantine-font-size-lg);
    font-weight: 600;
  }
}

.list,
.details {
  margin: 0;
  padding: 0;
  list-style: none;

  > * {
    display: flex;
    gap: 0.75rem;
    padding-block: 0.6875rem;
  }

  > * + * {
    border-top: 1px solid var(--color-divider);
  }
}

.details {
  font-size: var(--mantine-font-size-sm);

  dt {
    flex: none;
    color: var(--color-text-secondary);
  }

  dd {
    flex: 1;
    margin: 0;
    font-weight: 600;
    text-align: end;
  }
}

.serial {
  font-family: var(--font-code);
  font-weight: 500;
}

.absentValue {
  color: var(--color-text-secondary);
  font-weight: 400;
}

.stepBody {
  flex: 1;
  align-self: center;
  min-width: 0;
}

.stepHeading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 0.5rem;
  margin-bottom: 0.125rem;
}

/* With room to spare, the result pill has its own column, level with the step's icon. */
@media screen and (width >= 75em) {
  .step {
    position: relative;
    padding-inline-end: 8rem;
  }

  .stepHeading {
    margin-bottom: 0;

    > :last-child {
      position: absolute;
      inset: 1.1875rem 0 auto auto;
    }
  }
}

.subResults {
  display: flex;
  flex-wrap: wrap;
  column-gap: 0.75rem;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);

  [data-failure="true"] {
    color: var(--color-danger);
    font-weight: 600;
  }
}

.listItem {
  display: inline-block;
}

.otherEvaluation {
  position: relative;
  align-items: center;
}

.history {
  display: grid;
  gap: 0.75rem;
  margin: 0;
  padding: 0;
  list-style: none;

  li {
    position: relative;
    padding-inline-start: 1.3125rem;

    &::before {
      content: "";
      position: absolute;
      inset: 0.3125rem auto auto 0;
      width: 0.5625rem;
      height: 0.5625rem;
      border-radius: 50%;
      background: var(--color-primary);
    }

    &:not(:last-child)::after {
      content: "";
      position: absolute;
      inset: 1.125rem auto -0.8125rem 0.25rem;
      border-inline-start: 1px solid var(--color-divider);
    }

    &[data-kind="comment"]::before {
      background: var(--color-accent);
    }
  }
}
