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

  td {
    min-width: 5.5rem;
    overflow-wrap: anywhere;

    &[data-kind] {
      min-width: 0;
    }

    &[data-kind="actions"] {
      padding-block: 0;
    }
  }

  tbody tr {
    position: relative;
    border-top: 1px solid var(--color-divider);
  }
}

.captionedValue {
  display: flex;
  flex-direction: column;
}

.caption {
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
}

/* Otherwise one long first cell takes the free width, and every other column wraps. */
@container (width >= 40rem) {
  .table td:first-child > * {
    max-width: 45cqi;
  }

  /* A table of three columns has width to spare. */
  .table td:first-child:nth-last-child(3) > * {
    max-width: 62cqi;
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
      display: flex;
      flex-wrap: wrap;
      align-items: start;
      gap: 0.25rem 0.5rem;
      padding-block: 0.875rem;

      &:first-child {
        border-top: none;
      }

      /* A line break between the first line and the values below it. */
      &::after {
        content: "";
        order: 1;
        width: 100%;
        margin-top: -0.25rem;
      }
    }

    td {
      min-width: 0;
      padding: 0;

      &:first-child {
        flex: 1 1 0;
      }

      &[data-label]::before {
        content: attr(data-label) " ";
        color: var(--color-text-secondary);
        font-size: var(--mantine-font-size-xs);
      }
    }

    td[data-kind="figure"] {
      order: 2;
      flex: auto;
      text-align: start;

      &:last-child {
        /* Equal widths keep the figures of all rows aligned. */
        min-width: 5.25rem;
        text-align: end;
      }

      &::before {
        display: block;
        font-size: 0.75rem;
      }
    }

    td:not(:first-child, [data-kind]) {
      order: 2;
      width: 100%;
      /* The width of SummaryCell's tile and gap. */
      padding-inline-start: 3.25rem;
      font-size: var(--mantine-font-size-xs);

      .captionedValue {
        display: inline-flex;
        flex-flow: row wrap;
        align-items: last baseline;
        column-gap: 0.5rem;
      }
    }
  }
}
