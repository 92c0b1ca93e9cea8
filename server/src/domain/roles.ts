/** In ascending order: each role has the permissions of the roles before it. */
export const ROLES = ["technician", "manager", "owner"] as const;

export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = { technician: "Technician", manager: "Manager", owner: "Owner" };

export function hasMinimumRole(role: Role, minimumRole: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(minimumRole);
}
