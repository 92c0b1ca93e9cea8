@media screen {
  .printOnly,
  .letterhead,
  .closing {
    display: none;
  }
}

@page report {
  margin: 12mm 12mm 15mm;
  color: #59635f;
  font-family: "Inter Variable", sans-serif;
  font-size: 7.5pt;

  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
  }
}

@media print {
  /* Components are sized in rem, so this scales an ordinary record to one page. */
  html:has(.report) {
    font-size: 9pt;
  }

  /* Without specificity, so that an open label dialog selects its own page. */
  :where(body:has(.report)) {
    page: report;
  }

  .report {
    /* The page area clips a border on its edge. */
    padding-inline: 1px;
    print-color-adjust: exact;
    text-rendering: geometricPrecision;
  }

  /* Dialogs and notifications render in a portal. */
  body:has(.report) > [data-portal],
  .report .screenOnly {
    display: none;
  }

  .breakable {
    break-inside: auto;
  }

  .letterhead {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 2rem;
    margin-bottom: 1rem;
    padding-bottom: 0.75rem;
    border-bottom: 2px solid var(--color-brand);
    text-align: end;
  }

  .closing {
    margin-top: 1rem;
    break-inside: avoid;
    break-before: avoid;
  }

  .signatures {
    display: grid;
    grid-template-columns: 2fr 2fr 1fr;
    gap: 2rem;
    margin-top: 3.25rem;
    color: var(--color-text-secondary);
    font-size: var(--mantine-font-size-xs);

    span {
      padding-top: 0.25rem;
      border-top: 1px solid var(--color-text);
    }
  }
}
