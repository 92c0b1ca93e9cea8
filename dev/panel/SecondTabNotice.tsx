import { useFonts } from "expo-font";
import type { ReactElement } from "react";
import { FONT_ASSETS } from "../../src/shared/theme/fontAssets";
import "./page.css";

export function SecondTabNotice(): ReactElement {
  useFonts(FONT_ASSETS);
  return (
    <main className="preview second-tab">
      <h1>The preview is open in another tab</h1>
      <p>Its database opens in one tab at a time. Close the other tab and this one starts by itself.</p>
      <p>To simulate a second phone, use another browser profile.</p>
    </main>
  );
}
