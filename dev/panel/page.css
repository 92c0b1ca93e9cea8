.preview {
  color-scheme: light dark;
  font-synthesis: none;
  --page: light-dark(#ebe8e3, #0a0f0d);
  --card: light-dark(#ffffff, #1a2320);
  --inset: light-dark(#f1efeb, #242f2b);
  --text: light-dark(#14201c, #eef2f0);
  --secondary-text: light-dark(#59635f, #a3b0ab);
  --outline: light-dark(#868e8a, #74837d);
  --primary: light-dark(#11745a, #4ccb9e);
  --on-primary: light-dark(#ffffff, #06231a);
  --tonal: light-dark(#ddf5ea, #12382b);
  --on-tonal: light-dark(#065f46, #7fe3bc);
  --danger: light-dark(#a11d1d, #ffb0a8);
  --bezel: light-dark(#14201c, #34413c);
  --monospace: JetBrainsMono-Medium, monospace;
  --semibold: Inter-SemiBold, sans-serif;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  padding: 0 24px;
  overflow: auto;
  background: var(--page);
  color: var(--text);
  font:
    13px/18px Inter-Regular,
    sans-serif;
}
.preview :where(h1, h2, p) {
  margin: 0;
}
.preview h1 {
  font-size: 22px;
  line-height: 28px;
  font-family: var(--semibold);
}
.preview h2 {
  font-size: 15px;
  line-height: 20px;
  font-family: var(--semibold);
}
.preview p {
  color: var(--secondary-text);
}
.preview p.error {
  color: var(--danger);
}
.preview code {
  font: 12px/16px var(--monospace);
}
.preview :focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.preview.second-tab {
  flex-direction: column;
  gap: 8px;
  font-size: 15px;
  line-height: 20px;
  text-align: center;
}

.phone {
  flex: none;
}
.phone-frame {
  position: relative;
  overflow: hidden;
  border: solid var(--bezel);
  border-radius: 56px;
  background: var(--bezel);
  box-shadow: 0 16px 40px rgb(0 0 0 / 22%);
  transform-origin: top left;
}
.phone-frame iframe {
  display: block;
  border: 0;
}
.phone-cutout {
  position: absolute;
  top: 11px;
  left: calc(50% - 54px);
  width: 108px;
  height: 30px;
  border-radius: 15px;
  background: #000000;
  pointer-events: none;
}
.phone-overlay {
  position: absolute;
  inset: 0;
  display: grid;
  align-content: center;
  gap: 16px;
  padding: 12px;
  background: var(--page);
  text-align: center;
}
.phone-overlay .button {
  justify-self: center;
}

.panel {
  flex: 0 1 780px;
  box-sizing: border-box;
  max-height: 100%;
  padding: 16px 0;
  overflow-y: auto;
  scrollbar-width: thin;
}
.panel header {
  margin: 0 4px 12px;
}
.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(350px, 100%), 1fr));
  gap: 12px;
}

@media (max-width: 820px) {
  .preview:not(.second-tab) {
    flex-wrap: wrap;
    gap: 0;
    padding: 16px 8px;
  }
  .panel {
    max-height: none;
  }
}
