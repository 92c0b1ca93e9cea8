@import "@fontsource-variable/inter";
@import "@fontsource-variable/jetbrains-mono";
@import "@mantine/core/styles.layer.css";
@import "@mantine/dates/styles.layer.css";
@import "@mantine/notifications/styles.layer.css";
@import "./tokens.css";

:root[data-mantine-color-scheme="light"] {
  color-scheme: light;
}

:root[data-mantine-color-scheme="dark"] {
  color-scheme: dark;
}

body {
  background: var(--color-page);
  text-wrap-style: pretty;
}

time {
  font-variant-numeric: tabular-nums;
}

@media print {
  :root[data-mantine-color-scheme] {
    color-scheme: light;
  }

  body {
    background: none;
  }
}
