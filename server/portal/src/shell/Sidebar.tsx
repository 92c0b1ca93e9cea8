import type { ReactNode } from "react";
import { NavLink } from "react-router";
import { Icon } from "../components/Icon.tsx";
import { useSession } from "../session/useSession.ts";
import { AccountMenu } from "./AccountMenu.tsx";
import { getNavigationItems } from "./navigation.ts";
import classes from "./Shell.module.css";
import { StoreSwitcher } from "./StoreSwitcher.tsx";

export function Sidebar({ heading, onNavigate }: { heading: ReactNode; onNavigate?: () => void }): ReactNode {
  const { user } = useSession();
  return (
    <div className={classes.sidebar}>
      <div className={classes.sidebarHeading}>{heading}</div>
      <StoreSwitcher />
      <nav aria-label="Main" className={classes.navigation}>
        {getNavigationItems(user.role).map(({ path, label, icon }) => (
          <NavLink key={path} to={path} className={classes.navigationLink} onClick={onNavigate}>
            <Icon path={icon} />
            {label}
          </NavLink>
        ))}
      </nav>
      <AccountMenu onNavigate={onNavigate} />
    </div>
  );
}
