.shell {
  min-height: 100dvh;
}

.main {
  width: 100%;
  max-width: 90rem;
  margin-inline: auto;
  padding: 1.25rem clamp(1rem, 3vw, 2rem) 2rem;
  outline: none;
}

.skipLink {
  position: fixed;
  inset: 0.75rem auto auto 0.75rem;
  z-index: 300;
  padding: 0.75rem 1rem;
  border-radius: var(--mantine-radius-md);
  background: var(--color-card);
  color: var(--color-primary);
  font-weight: 600;

  &:not(:focus) {
    translate: 0 -200%;
  }
}

.sidebarColumn {
  display: none;
}

.sidebar,
.topBar {
  --focus-color: var(--color-on-brand);

  display: flex;
  color: var(--color-on-brand);

  :focus-visible {
    outline: 2px solid var(--focus-color);
    outline-offset: 2px;
  }
}

.sidebar {
  flex-direction: column;
  gap: 1.125rem;
  height: 100dvh;
  padding: 1.375rem 0.875rem;
  overflow-y: auto;
  border-radius: 0 var(--mantine-radius-xl) var(--mantine-radius-xl) 0;
  background: var(--gradient-brand);
}

.topBar {
  align-items: center;
  gap: 0.75rem;
  padding: 0.75rem clamp(1rem, 3vw, 2rem) 1rem;
  border-radius: 0 0 1.5rem 1.5rem;
  background: var(--gradient-brand-bar);
}

.sidebarHeading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-inline-start: 0.5rem;
}

.storeSwitcher {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.25rem;
  padding: 0.7rem 0.625rem 0.7rem 0.75rem;
  border: 1px solid transparent;
  border-radius: var(--mantine-radius-md);
  background: var(--color-brand-control);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  line-height: var(--mantine-line-height-sm);
  overflow-wrap: anywhere;

  &:is(button) {
    border-color: var(--color-brand-outline);
  }
}

/* The menu is as wide as its button, and an item needs more room than the button's text. */
.topBar .storeSwitcher {
  gap: 1.25rem;
}

.menu {
  --focus-color: var(--color-primary);

  max-height: 70dvh;
  overflow-y: auto;
  overflow-wrap: anywhere;
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.125rem;
}

.navigationLink,
.account {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  border-radius: var(--mantine-radius-sm);
  transition: background-color 150ms;

  &:hover,
  &:active {
    background-color: var(--color-brand-control);
  }
}

.navigationLink {
  min-height: 2.75rem;
  padding-inline: 0.75rem;
  color: inherit;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-decoration: none;

  &[aria-current="page"] {
    background-color: var(--color-on-brand);
    color: var(--color-brand);
  }
}

.account {
  padding: 0.375rem;
}

.roundIcon {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75rem;
  height: 2.75rem;
  border-radius: 50%;
  background: var(--color-brand-control);
  color: inherit;
}

@media screen and (width >= 62em) {
  .shell {
    display: grid;
    grid-template-columns: 15rem minmax(0, 1fr);
    align-items: start;
  }

  .sidebarColumn {
    position: sticky;
    top: 0;
    display: block;
  }

  .topBar {
    display: none;
  }

  .main {
    padding-top: 1.75rem;
  }
}

@media print {
  .topBar,
  .skipLink {
    display: none;
  }

  .shell,
  .main {
    min-height: 0;
    padding: 0;
  }
}
