.link {
  color: inherit;
  font-weight: 600;
  text-decoration: none;

  &::after {
    content: "";
    position: absolute;
    inset: 0;
  }

  &:focus-visible {
    border-radius: 0.125rem;
    outline: 2px solid var(--color-primary);
    outline-offset: 1px;
  }

  &:hover,
  &:active {
    color: var(--color-primary);
    text-decoration: underline;
  }
}
