import "./theme/global.css";
import { MantineProvider } from "@mantine/core";
import { Notifications } from "@mantine/notifications";
import { QueryClientProvider } from "@tanstack/react-query";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { RouterProvider } from "react-router/dom";
import { config as configureZod } from "zod";
import { queryClient } from "./api/queryClient.ts";
import { router } from "./router.tsx";
import { listenForSignOut } from "./session/signOut.ts";
import { resolveCssVariables, theme } from "./theme/theme.ts";

// The Content-Security-Policy forbids the code generation that Zod uses by default.
configureZod({ jitless: true });

const rootElement = document.getElementById("root");
if (!rootElement) throw new Error('index.html has no element with id "root"');

listenForSignOut();
createRoot(rootElement).render(
  <StrictMode>
    <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables} defaultColorScheme="auto">
      <Notifications />
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={router} />
      </QueryClientProvider>
    </MantineProvider>
  </StrictMode>,
);
