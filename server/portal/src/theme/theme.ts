import {
  createTheme,
  defaultVariantColorsResolver,
  type CSSVariablesResolver,
  type VariantColorsResolver,
} from "@mantine/core";
import classes from "./components.module.css";

const TONES = ["success", "info", "warning", "danger", "neutral"] as const;

/** A text and surface color pair of tokens.css. Mantine components accept a tone as `color`. */
export type Tone = (typeof TONES)[number];

const resolveVariantColors: VariantColorsResolver = (input) => {
  const defaults = defaultVariantColorsResolver(input);
  const tone = TONES.find((candidate) => candidate === input.color);
  const color = `var(--color-${tone ?? "primary"})`;
  const surface = `var(--color-${tone ?? "success"}-surface)`;
  if (!tone && input.color !== input.theme.primaryColor) return defaults;

  switch (input.variant) {
    case "filled":
      return {
        ...defaults,
        background: color,
        hover: `color-mix(in srgb, ${color} 88%, black)`,
        color: "var(--color-on-primary)",
      };
    case "light":
      return { ...defaults, background: surface, hover: `color-mix(in srgb, ${surface} 94%, ${color})`, color };
    case "subtle":
      return { ...defaults, background: "transparent", hover: surface, color };
    default:
      return defaults;
  }
};

const FIELD_DEFAULTS = { defaultProps: { size: "md" } };

export const theme = createTheme({
  primaryColor: "brand",
  primaryShade: { light: 7, dark: 4 },
  black: "#14201c",
  // Mantine's own styles read these scales by index, so the indexes that it uses hold the values of tokens.css.
  // Each scale stays on one line, so that equal indexes align.
  // prettier-ignore
  colors: {
    brand: ["#eefaf4", "#ddf5ea", "#bfe5d5", "#7fe3bc", "#4ccb9e", "#2fa57f", "#128062", "#11745a", "#065f46", "#08523f"],
    gray: ["#f6f4f1", "#f1efeb", "#ecebe7", "#e7e4df", "#868e8a", "#6b7470", "#59635f", "#4a5551", "#2c3834", "#14201c"],
    dark: ["#eef2f0", "#c2ccc8", "#a3b0ab", "#74837d", "#36443f", "#2c3834", "#242f2b", "#1a2320", "#141c19", "#0f1513"],
  },
  variantColorResolver: resolveVariantColors,
  fontFamily: "var(--font-text)",
  fontFamilyMonospace: "var(--font-code)",
  fontSizes: { xs: "0.8125rem", sm: "0.875rem", md: "0.9375rem", lg: "1.0625rem", xl: "1.375rem" },
  lineHeights: { xs: "1.385", sm: "1.4", md: "1.4", lg: "1.3", xl: "1.273" },
  headings: {
    fontFamily: "var(--font-text)",
    sizes: {
      h1: { fontSize: "1.625rem", lineHeight: "1.25", fontWeight: "700" },
      h2: { fontSize: "1.0625rem", lineHeight: "1.3", fontWeight: "600" },
      h3: { fontSize: "0.9375rem", lineHeight: "1.333", fontWeight: "600" },
    },
  },
  spacing: { xs: "0.5rem", sm: "0.75rem", md: "1rem", lg: "1.25rem", xl: "1.5rem" },
  radius: { xs: "0.375rem", sm: "0.75rem", md: "0.875rem", lg: "1.25rem", xl: "2rem" },
  defaultRadius: "md",
  shadows: { sm: "var(--shadow-card)" },
  cursorType: "pointer",
  respectReducedMotion: true,
  components: {
    ActionIcon: { defaultProps: { size: 44, variant: "subtle", color: "neutral" } },
    Alert: {
      defaultProps: { p: "sm" },
      classNames: { message: classes.alertMessage },
      styles: { icon: { marginInlineEnd: 8, marginTop: 0 } },
    },
    Avatar: {
      defaultProps: { size: 40, "aria-hidden": true },
      styles: { placeholder: { fontSize: 14, fontWeight: 600 } },
    },
    Button: {
      defaultProps: { size: "md" },
      classNames: { root: classes.button },
      styles: { root: { "--button-height-md": "2.75rem", "--button-padding-x-md": "1.125rem" } },
    },
    Checkbox: {
      defaultProps: { size: "md", radius: "xs", iconColor: "var(--color-on-primary)" },
      classNames: { input: classes.selectionControl },
    },
    DatePickerInput: {
      classNames: { day: classes.day },
      defaultProps: {
        size: "md",
        hideOutsideDates: true,
        highlightToday: true,
        weekendDays: [],
        styles: { input: { overflow: "hidden", whiteSpace: "nowrap", textOverflow: "ellipsis" } },
        // The default padding makes the calendar wider than a 320px screen.
        popoverProps: { styles: { dropdown: { padding: 4 } } },
        clearButtonProps: { "aria-label": "Clear dates" },
        ariaLabels: {
          previousMonth: "Previous month",
          nextMonth: "Next month",
          previousYear: "Previous year",
          nextYear: "Next year",
          previousDecade: "Previous decade",
          nextDecade: "Next decade",
        },
      },
    },
    Input: { classNames: { input: classes.input }, styles: { wrapper: { "--input-height-md": "2.75rem" } } },
    InputWrapper: {
      classNames: { label: classes.inputLabel, description: classes.inputCaption, error: classes.inputCaption },
    },
    Menu: {
      defaultProps: { shadow: "md", withinPortal: false, withInitialFocusPlaceholder: false },
      styles: { item: { minHeight: 44 } },
    },
    NativeSelect: FIELD_DEFAULTS,
    Notification: {
      defaultProps: { withBorder: true, p: "sm" },
      styles: { icon: { color: "var(--color-on-primary)" } },
    },
    PasswordInput: FIELD_DEFAULTS,
    Popover: { defaultProps: { shadow: "md" } },
    Radio: {
      defaultProps: { size: "md", iconColor: "var(--color-on-primary)" },
      classNames: { radio: classes.selectionControl },
      styles: { description: { marginTop: 0 } },
    },
    SegmentedControl: {
      defaultProps: { withItemsBorders: false },
      classNames: { root: classes.segmentedControl, label: classes.segmentLabel },
    },
    Select: {
      defaultProps: {
        size: "md",
        checkIconPosition: "right",
        allowDeselect: false,
        maxDropdownHeight: 220,
        // The list stays in its dialog's DOM for screen readers, and the fixed position lets it overflow the dialog.
        comboboxProps: { withinPortal: false, floatingStrategy: "fixed", shadow: "md" },
      },
      classNames: { option: classes.option },
    },
    Textarea: { ...FIELD_DEFAULTS, styles: { input: { paddingBlock: 10 } } },
    TextInput: FIELD_DEFAULTS,
  },
});

const MANTINE_TOKEN_BINDINGS = {
  "--mantine-color-body": "var(--color-card)",
  "--mantine-color-text": "var(--color-text)",
  "--mantine-color-dimmed": "var(--color-text-secondary)",
  "--mantine-color-placeholder": "var(--color-text-secondary)",
  "--mantine-color-error": "var(--color-danger)",
  "--mantine-color-default": "var(--color-card)",
  "--mantine-color-default-color": "var(--color-text)",
  "--mantine-color-default-border": "color-mix(in srgb, var(--color-divider) 75%, var(--color-outline))",
  "--mantine-primary-color-contrast": "var(--color-on-primary)",
};

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: MANTINE_TOKEN_BINDINGS,
  dark: MANTINE_TOKEN_BINDINGS,
});
