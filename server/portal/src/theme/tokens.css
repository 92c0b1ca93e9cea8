/* Design tokens of the portal and the pairing page. light-dark() follows the root element's color-scheme. */
:root {
  --color-page: light-dark(#f6f4f1, #0f1513);
  --color-card: light-dark(#ffffff, #1a2320);
  --color-inset: light-dark(#f1efeb, #242f2b);
  --color-text: light-dark(#14201c, #eef2f0);
  --color-text-secondary: light-dark(#59635f, #a3b0ab);
  --color-divider: light-dark(#e7e4df, #2c3834);
  --color-outline: light-dark(#868e8a, #74837d);
  --color-primary: light-dark(#11745a, #4ccb9e);
  --color-on-primary: light-dark(#ffffff, #06231a);
  --color-accent: #d9822b;
  --color-chart-other: light-dark(#b4e0cd, #2b5c4b);
  --color-chart-pass: #2fa57f;
  --color-chart-fail: light-dark(#d2443a, #f0776c);
  --color-photo-backdrop: #0f1513;

  --color-success: light-dark(#065f46, #7fe3bc);
  --color-success-surface: light-dark(#ddf5ea, #12382b);
  --color-info: light-dark(#1b5a85, #9acdf2);
  --color-info-surface: light-dark(#e1effa, #16324a);
  --color-warning: light-dark(#8a4a0b, #f7c67e);
  --color-warning-surface: light-dark(#fdf0dc, #3e2d12);
  --color-danger: light-dark(#a11d1d, #ffb0a8);
  --color-danger-surface: light-dark(#fde7e5, #47201d);
  --color-neutral: light-dark(#4a5551, #c2ccc8);
  --color-neutral-surface: light-dark(#ecebe7, #2c3834);

  --color-brand: #08523f;
  --color-on-brand: #ffffff;
  --color-brand-control: rgb(0 0 0 / 17%);
  --color-brand-outline: rgb(255 255 255 / 40%);
  --glow-color-stops: #ffb061, rgb(255 176 97 / 30%) 55%, rgb(255 176 97 / 0%);
  --gradient-brand:
    radial-gradient(ellipse 80% 36% at 118% 104%, var(--glow-color-stops)),
    linear-gradient(165deg, #08523f, #128062 125%);
  --gradient-brand-bar:
    radial-gradient(ellipse 38% 170% at 106% 135%, var(--glow-color-stops)),
    linear-gradient(110deg, #08523f, #128062 125%);

  --shadow-card: 0 2px 10px rgb(20 32 28 / 6%);
  --font-text: "Inter Variable", system-ui, sans-serif;
  --font-code: "JetBrains Mono Variable", ui-monospace, monospace;
}
