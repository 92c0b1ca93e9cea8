.figures {
  display: flex;
  gap: 0.75rem;

  figcaption {
    margin-top: 0.375rem;
    color: var(--color-text-secondary);
    font-size: 0.75rem;
    text-align: center;
  }

  /* The flex ratio gives the square photos and the 8 by 12 touch map one height. */
  figure {
    flex: 12;
    min-width: 0;
    margin: 0;
  }

  .touchMapFigure {
    flex: 8;
    white-space: nowrap;
  }

  /* Paper has no viewer, so the photos take the whole row. */
  @media print {
    flex-wrap: wrap;
    justify-content: center;

    figure {
      flex-basis: 40%;
    }

    .touchMapFigure {
      flex: 0 0 28%;
    }
  }
}

.openButton {
  display: block;
  width: 100%;
  border-radius: var(--mantine-radius-sm);
  cursor: zoom-in;

  &:hover,
  &:active {
    opacity: 0.85;
  }
}

.thumbnail,
.placeholder {
  width: 100%;
  max-height: 100%;
  aspect-ratio: 1;
  border-radius: var(--mantine-radius-sm);
  background: var(--color-inset);
}

.thumbnail {
  display: block;
  object-fit: cover;

  @media print {
    object-fit: contain;
  }
}

.placeholder {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 0.25rem;
  padding: 0.5rem;
  text-wrap: balance;
  color: var(--color-text-secondary);
  font-size: 0.75rem;
  text-align: center;
}

.touchMap {
  display: block;
  fill: none;
  stroke: var(--color-outline);
  stroke-width: 0.08;

  [data-touched="true"] {
    fill: var(--color-chart-pass);
    stroke: var(--color-chart-pass);
  }
}

.viewport {
  /* On a phone, a 3:4 photo fills the dialog's width. */
  height: min(62dvh, 120vw - 4rem);
  overflow: auto;
  border-radius: var(--mantine-radius-md);
  background: var(--color-photo-backdrop);

  .full {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }

  &[data-zoomed="true"] .full {
    width: auto;
    height: 250%;
    margin-inline: auto;
  }
}
