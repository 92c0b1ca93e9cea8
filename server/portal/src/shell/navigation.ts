import {
  mdiAccountMultipleOutline,
  mdiClipboardCheckOutline,
  mdiCogOutline,
  mdiDevices,
  mdiHistory,
  mdiQrcode,
  mdiViewDashboardOutline,
} from "@mdi/js";
import { hasMinimumRole, type Role } from "../../../src/domain/roles.ts";

interface NavigationItem {
  path: string;
  label: string;
  icon: string;
  minimumRole: Role;
}

const NAVIGATION_ITEMS: NavigationItem[] = [
  { path: "/overview", label: "Overview", icon: mdiViewDashboardOutline, minimumRole: "manager" },
  { path: "/counter", label: "Counter", icon: mdiQrcode, minimumRole: "technician" },
  { path: "/evaluations", label: "Evaluations", icon: mdiClipboardCheckOutline, minimumRole: "manager" },
  { path: "/devices", label: "Devices", icon: mdiDevices, minimumRole: "manager" },
  { path: "/staff", label: "Staff", icon: mdiAccountMultipleOutline, minimumRole: "manager" },
  { path: "/activity", label: "Activity", icon: mdiHistory, minimumRole: "manager" },
  { path: "/settings", label: "Settings", icon: mdiCogOutline, minimumRole: "manager" },
];

export function getNavigationItems(role: Role): NavigationItem[] {
  return NAVIGATION_ITEMS.filter(({ minimumRole }) => hasMinimumRole(role, minimumRole));
}
