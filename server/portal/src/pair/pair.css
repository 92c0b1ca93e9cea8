@import "@fontsource-variable/inter";
@import "@fontsource-variable/jetbrains-mono";
@import "../theme/tokens.css";

:root {
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  grid-template-columns: minmax(0, 26rem);
  place-content: center;
  gap: 1.5rem;
  min-height: 100dvh;
  padding: 1rem;
  background: var(--gradient-brand);
  font: 0.9375rem / 1.4 var(--font-text);
  text-wrap-style: pretty;
}

header {
  color: var(--color-on-brand);
  text-align: center;
}

h1 {
  font-size: 2rem;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.375rem;
}

main {
  padding: 1.25rem;
  border-radius: 1.25rem;
  background: var(--color-card);
  color: var(--color-text);

  p {
    color: var(--color-text-secondary);
  }
}

.code {
  display: flex;
  gap: 0.375rem;
  margin-block: 1rem;
  font: 600 1.75rem / 2 var(--font-code);
  text-align: center;

  span {
    flex: 1;
    border-radius: 0.75rem;
    background: var(--color-inset);
  }
}

.button:not([hidden]) {
  display: grid;
  place-items: center;
  min-height: 3rem;
  padding-inline: 0.5rem;
  border: 1px solid var(--color-outline);
  border-radius: 0.875rem;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
  outline-offset: 2px;

  &:active {
    opacity: 0.8;
  }

  &.primary {
    min-height: 3.25rem;
    border: none;
    background: var(--color-primary);
    color: var(--color-on-primary);
  }
}

.install {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  margin-top: 1.25rem;
  padding-top: 1rem;
  border-top: 1px solid var(--color-divider);
  font-size: 0.875rem;

  p {
    width: 100%;
  }

  .button {
    flex: 1 1 9rem;
  }
}

@media (height < 40rem) {
  header img,
  header p {
    display: none;
  }
}
