.figures {
  container-type: inline-size;
  font-variant-numeric: tabular-nums;
}

.link {
  color: inherit;
  text-decoration: none;
  transition: background-color 100ms;

  &:hover {
    background-color: var(--color-inset);
  }

  &:active {
    background-color: var(--color-divider);
  }
}

.totals {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 0.75rem;

  @container (width >= 44rem) {
    grid-template-columns: repeat(4, minmax(0, 1fr));
    gap: 1rem;
  }
}

.total {
  container-type: inline-size;
  padding: 1.25rem min(1.25rem, 4.5vw);
  border-radius: var(--mantine-radius-lg);
  background-color: var(--color-card);
  box-shadow: var(--shadow-card);
}

.totalValue {
  /* All four values shrink until the longest one fits its card. */
  font-size: clamp(0.875rem, 165cqi / var(--value-length), 2rem);
  font-weight: 700;
  line-height: 1.35;
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
}

.caption {
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
}

.chart {
  height: 14rem;
}

.dailyTable {
  /* Ends within a row, which shows that the table scrolls. */
  max-height: 23.5rem;
  margin-inline: -0.5rem;
  overflow: auto;
}

.cellLink {
  /* The negative margin enlarges the touch target without enlarging the row. */
  display: inline-block;
  min-width: 2.75rem;
  margin: -0.75rem -0.5rem;
  padding: 0.75rem 0.5rem;
  border-radius: var(--mantine-radius-sm);
  color: var(--color-primary);
  font-weight: 600;
}

.breakdowns {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem;

  > * {
    flex: 1 1 18rem;
    min-width: 0;
  }
}

.shares {
  display: grid;
  grid-template-columns: minmax(4.25rem, auto) minmax(2rem, 1fr) minmax(3ch, auto) auto;
  column-gap: 0.75rem;
  margin-inline: -0.5rem;
}

.shareRow {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  align-items: center;
  min-height: 2.25rem;
  padding-inline: 0.5rem;
  border-radius: var(--mantine-radius-sm);
  font-size: var(--mantine-font-size-sm);

  @media (pointer: coarse) {
    min-height: 2.75rem;
  }
}

.barTrack {
  display: flex;
  height: 0.625rem;
  border-radius: 1rem;
  background-color: var(--color-inset);

  > * {
    border-radius: inherit;
  }
}

.alertRow {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 2.8125rem;
  font-size: var(--mantine-font-size-sm);

  & + & {
    border-top: 1px solid var(--color-divider);
  }
}

.alertCount {
  min-width: 1.625rem;
  padding: 0.25rem 0.5rem;
  border-radius: 1rem;
  background-color: var(--color-neutral-surface);
  color: var(--color-neutral);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  line-height: 1.125rem;
  text-align: center;

  &[data-active] {
    background-color: var(--color-warning-surface);
    color: var(--color-warning);
  }
}
