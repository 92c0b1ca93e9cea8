.page {
  container-type: inline-size;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1.25rem;
}

@container (width >= 43rem) {
  .columns {
    grid-template-columns: clamp(20.5rem, 38%, 25rem) minmax(0, 1fr);
  }

  @media (height >= 40rem) {
    .pairingCard {
      position: sticky;
      top: 1.25rem;
    }
  }
}

/* Cameras need dark modules on a light ground, also in the dark theme. */
.qrCode {
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: #ffffff;
}

.code {
  display: flex;
  gap: 0.4375rem;
  width: min(100%, 21rem);
  font-family: var(--font-code);
  font-size: 2rem;
  font-weight: 600;
  line-height: 4rem;
  text-align: center;

  span {
    flex: 1;
    border-radius: var(--mantine-radius-sm);
    background: var(--color-inset);
  }
}

.countdown {
  font-variant-numeric: tabular-nums;
}

.list {
  display: flex;
  flex-direction: column;
  align-self: stretch;
}

/* As tall as the pairing card beside it. */
.emptyList {
  flex: 1;
  align-content: center;
}

.evaluationCard {
  position: relative;
  container-type: inline-size;
  overflow-wrap: anywhere;
}

.progress {
  display: flex;
  gap: 0.25rem;

  span {
    flex: 1;
    height: 0.5rem;
    border-radius: 0.25rem;
    background: var(--color-divider);
    transition: background-color 250ms;
  }

  [data-result="pass"] {
    background: var(--color-chart-pass);
  }

  [data-result="fail"] {
    background: var(--color-chart-fail);
  }

  [data-result="na"] {
    background: var(--color-outline);
  }
}

.actions,
.actionGroup {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}

.actionGroup:first-child {
  margin-inline-end: auto;
}

@container (width < 33rem) {
  .actionGroup {
    flex: auto;
    flex-wrap: nowrap;

    > * {
      flex: 1 1 0;
      min-width: max-content;
      padding-inline: 0.5rem;
    }
  }
}
