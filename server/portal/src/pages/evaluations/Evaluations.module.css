.page {
  container: evaluations / inline-size;
}

.filters {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: 0.75rem;
  margin-bottom: 0.75rem;
}

.search,
.panel,
.flags {
  grid-column: 1 / -1;
}

.panel {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 0.75rem;
}

.storeField {
  grid-column: span 2;
}

.flags {
  display: flex;
  flex-wrap: wrap;
  gap: 1.25rem 1.5rem;
  margin-top: 0.25rem;
}

@container evaluations (width >= 40rem) {
  .filters {
    grid-template-columns: minmax(0, 1fr) 14rem auto;
  }

  .search {
    grid-column: auto;
  }

  .panel {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
}

.chip {
  max-width: 100%;
  height: 2rem;
  padding-inline: 0.75rem;
  border-radius: var(--mantine-radius-xl);
  font-size: var(--mantine-font-size-xs);

  @media (pointer: coarse) {
    height: 2.75rem;
  }
}

.results[aria-busy="true"] {
  opacity: 0.6;
  transition: opacity 150ms 250ms;
}

.serials {
  display: inline-block;
  font-family: var(--font-code);
  font-size: var(--mantine-font-size-xs);
  min-width: 15.5ch;
  white-space: pre-line;
}

.time {
  span {
    white-space: nowrap;
  }

  @container (width < 56rem) {
    font-size: var(--mantine-font-size-xs);
  }

  @container (width >= 45rem) {
    white-space: nowrap;
  }
}

.pills {
  display: flex;
  flex-direction: column;
  align-items: start;
  gap: 0.25rem;

  @container (width < 40rem) {
    flex-flow: row wrap;
  }
}
