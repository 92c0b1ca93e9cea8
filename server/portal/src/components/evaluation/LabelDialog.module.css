/* Black on white in both themes, as a thermal printer has no other colour. */
.label {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 20mm;
  width: 50mm;
  height: 25mm;
  padding: 1.3mm 0.5mm 1.3mm 1.5mm;
  overflow: hidden;
  background: #ffffff;
  color: #000000;
  font-size: 5.5pt;
  font-weight: 500;
  /* Whole pixels, because Chromium rounds each baseline to one. */
  line-height: 9px;
  text-rendering: geometricPrecision;
}

.fields {
  display: flex;
  flex-direction: column;
  gap: 1px;
}

.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  border-bottom: 1px solid;
  font-size: 7pt;
  font-weight: 700;
  line-height: 12px;
  white-space: nowrap;
}

.model {
  display: -webkit-box;
  flex: none;
  overflow: hidden;
  font-size: 7pt;
  font-weight: 600;
  line-height: 11px;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

/* The largest sizes at which 16 and 20 characters fit. */
.serial {
  font-family: var(--font-code);
  font-size: 8pt;
  font-weight: 600;
  line-height: 11px;

  &[data-long="true"] {
    font-size: 6.5pt;
  }
}

.results {
  margin-top: auto;
}

.code {
  display: grid;
  align-content: space-between;
  font-weight: 600;
  text-align: center;
}

.preview {
  display: grid;
  place-content: center;
  padding-block: 1.5rem;
  border-radius: var(--mantine-radius-md);
  background: var(--color-inset);

  .label {
    border-radius: 1.5mm;
    box-shadow: var(--shadow-card);
    zoom: 1.15;

    @media (width >= 36em) {
      zoom: 2;
    }
  }
}

.printRoot {
  display: none;
}

@page label {
  size: 50mm 25mm;
  margin: 0;
}

@media print {
  .printRoot {
    display: block;
  }

  body:has(> .printRoot) {
    page: label;

    > :not(.printRoot) {
      display: none;
    }
  }
}
