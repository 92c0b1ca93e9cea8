.page {
  container: evaluations / inline-size;
}

.filters {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 0.75rem;
  margin-bottom: 1rem;

  input,
  select {
    text-overflow: ellipsis;
  }
}

.search,
.toggle,
.wideField,
.flags {
  grid-column: 1 / -1;
}

.fields {
  display: contents;
}

.flags {
  display: flex;
  flex-wrap: wrap;
  gap: 1.25rem 1.5rem;
  padding-block: 0.25rem;
}

@container evaluations (width < 40rem) {
  .fields[data-expanded="false"] {
    display: none;
  }
}

@container evaluations (width >= 40rem) {
  .filters {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }

  .toggle {
    display: none;
  }

  .wideField {
    grid-column: auto;
  }
}

@container evaluations (width >= 58rem) {
  .filters {
    grid-template-columns: repeat(2, minmax(0, 1fr)) minmax(0, 1.25fr) repeat(2, minmax(0, 1fr));
  }

  .search {
    grid-column: span 2;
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
  font-family: var(--font-code);
  font-size: var(--mantine-font-size-xs);
  min-width: 15.5ch;
  white-space: pre-line;
}

.time span {
  white-space: nowrap;
}

.pills {
  display: flex;
  flex-direction: column;
  align-items: start;
  gap: 0.25rem;

  @container (width < 40rem) {
    align-items: end;
  }
}
