import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import type { ReactElement } from "react";
import { FONT_ASSETS } from "../../src/shared/theme/fontAssets";
import { HardwareCards } from "./HardwareCards";
import { PairingCard } from "./PairingCard";
import { PhoneFrame } from "./PhoneFrame";
import { PortalCard } from "./PortalCard";
import "./page.css";

const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: "always" }, mutations: { networkMode: "always" } },
});

export function PreviewPage(): ReactElement {
  useFonts(FONT_ASSETS);
  return (
    <QueryClientProvider client={queryClient}>
      <main className="preview">
        <PhoneFrame />
        <div className="panel">
          <header>
            <h1>Simulated hardware</h1>
            <p>The app, its database and the server are real. These controls stand in for the phone.</p>
          </header>
          <div className="cards">
            <PairingCard />
            <PortalCard />
            <HardwareCards />
          </div>
        </div>
      </main>
    </QueryClientProvider>
  );
}
