/* The small uppercase label of a figure, a list or a table column. */
.overline,
.overlineTerms dt {
  color: var(--color-text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.03em;
  text-transform: uppercase;
}
