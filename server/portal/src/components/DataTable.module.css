.container {
  container-type: inline-size;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--mantine-font-size-sm);

  th,
  td {
    padding: 0.75rem 0.5rem;
    text-align: start;

    &:first-child {
      padding-inline-start: 0;
    }

    &:last-child {
      padding-inline-end: 0;
    }

    &[data-kind] {
      text-align: end;
      white-space: nowrap;
      font-variant-numeric: tabular-nums;
    }
  }

  th {
    color: var(--color-text-secondary);
    font-size: 0.75rem;
    font-weight: 600;
    letter-spacing: 0.03em;
    text-transform: uppercase;
  }

  td {
    min-width: 5.5rem;
    overflow-wrap: anywhere;

    &[data-kind="actions"] {
      min-width: 0;
      padding-block: 0;
    }
  }

  tbody tr {
    position: relative;
    border-top: 1px solid var(--color-divider);
  }
}

/* Otherwise one long first cell takes the free width, and every other column wraps. */
@container (width >= 40rem) {
  .table td:first-child > * {
    max-width: 45cqi;
  }
}

@container (width < 40rem) {
  .table {
    display: block;

    thead,
    td:empty {
      display: none;
    }

    tbody {
      display: block;
    }

    tbody tr {
      display: grid;
      grid-template-columns: minmax(0, 1fr) auto;
      align-items: center;
      row-gap: 0.5rem;
      padding-block: 1rem;

      &:first-child {
        border-top: none;
      }
    }

    td {
      padding: 0;
    }

    td[data-kind="actions"] {
      grid-area: 1 / 2;
    }

    td:not(:first-child, :empty, [data-kind="actions"]) {
      display: flex;
      grid-column: 1 / -1;
      justify-content: space-between;
      gap: 1rem;
      text-align: end;

      &::before {
        content: attr(data-header);
        flex: none;
        color: var(--color-text-secondary);
      }
    }
  }
}
