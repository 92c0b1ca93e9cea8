import { createBrowserRouter, type RouteObject } from "react-router";
import { RequireRole } from "./session/RequireRole.tsx";
import { RequireSignIn } from "./session/RequireSignIn.tsx";
import { ErrorBoundary } from "./shell/ErrorBoundary.tsx";
import { FullPageLoader } from "./shell/FullPageLoader.tsx";
import { NotFoundPage } from "./shell/NotFoundPage.tsx";
import { Shell } from "./shell/Shell.tsx";
import { StartRedirect } from "./shell/StartRedirect.tsx";

const publicRoutes: RouteObject[] = [
  { path: "sign-in", lazy: { Component: async () => (await import("./pages/auth/SignInPage.tsx")).SignInPage } },
  ...["accept-invitation", "reset-password"].map((path) => ({
    path,
    lazy: { Component: async () => (await import("./pages/auth/PasswordLinkPage.tsx")).PasswordLinkPage },
  })),
];

const allRoleRoutes: RouteObject[] = [
  { index: true, Component: StartRedirect },
  { path: "counter", lazy: { Component: async () => (await import("./pages/counter/CounterPage.tsx")).CounterPage } },
  {
    path: "evaluations/:sessionId",
    lazy: { Component: async () => (await import("./pages/record/RecordPage.tsx")).RecordPage },
  },
  {
    path: "change-password",
    lazy: { Component: async () => (await import("./pages/auth/ChangePasswordPage.tsx")).ChangePasswordPage },
  },
  { path: "*", Component: NotFoundPage },
];

const managerRoutes: RouteObject[] = [
  {
    path: "overview",
    lazy: { Component: async () => (await import("./pages/overview/OverviewPage.tsx")).OverviewPage },
  },
  {
    path: "evaluations",
    lazy: { Component: async () => (await import("./pages/evaluations/EvaluationsPage.tsx")).EvaluationsPage },
  },
  { path: "devices", lazy: { Component: async () => (await import("./pages/devices/DevicesPage.tsx")).DevicesPage } },
  { path: "staff", lazy: { Component: async () => (await import("./pages/staff/StaffPage.tsx")).StaffPage } },
  {
    path: "activity",
    lazy: { Component: async () => (await import("./pages/activity/ActivityPage.tsx")).ActivityPage },
  },
  {
    path: "settings",
    lazy: { Component: async () => (await import("./pages/settings/SettingsPage.tsx")).SettingsPage },
  },
];

const signedInRoutes: RouteObject[] = [
  {
    Component: Shell,
    children: [...allRoleRoutes, { element: <RequireRole minimumRole="manager" />, children: managerRoutes }],
  },
];

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary,
      HydrateFallback: FullPageLoader,
      children: [...publicRoutes, { Component: RequireSignIn, children: signedInRoutes }],
    },
  ],
  { basename: "/portal" },
);
