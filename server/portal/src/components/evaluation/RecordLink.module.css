.link {
  color: inherit;
  font-weight: 600;
  text-decoration: none;

  &::after {
    content: "";
    position: absolute;
    inset: 0;
  }

  &:hover,
  &:active {
    color: var(--color-primary);
    text-decoration: underline;
  }
}
