import { Box, Drawer, UnstyledButton, useMatches } from "@mantine/core";
import { useDidUpdate, useDisclosure } from "@mantine/hooks";
import { mdiMenu } from "@mdi/js";
import { useRef, type ReactNode } from "react";
import { Outlet, ScrollRestoration, useLocation } from "react-router";
import { Icon } from "../components/Icon.tsx";
import { Logo } from "../components/Logo.tsx";
import classes from "./Shell.module.css";
import { Sidebar } from "./Sidebar.tsx";
import { StoreSwitcher } from "./StoreSwitcher.tsx";

export function Shell(): ReactNode {
  const [isDrawerOpen, drawer] = useDisclosure();
  const hasSidebar = useMatches({ base: false, md: true });
  const { pathname } = useLocation();
  const mainRef = useRef<HTMLElement>(null);
  // After a navigation, Tab and a screen reader continue in the new page instead of in the sidebar.
  useDidUpdate(() => mainRef.current?.focus({ preventScroll: true }), [pathname]);

  return (
    <div className={classes.shell}>
      <a href="#main" className={classes.skipLink}>
        Skip to content
      </a>
      <header className={classes.sidebarColumn}>
        <Sidebar heading={<Logo />} />
      </header>
      <header className={classes.topBar}>
        <UnstyledButton className={classes.roundIcon} aria-label="Open menu" onClick={drawer.open}>
          <Icon path={mdiMenu} size={24} />
        </UnstyledButton>
        <Box visibleFrom="xs" me="xs">
          <Logo />
        </Box>
        <StoreSwitcher />
      </header>
      <Drawer.Root opened={isDrawerOpen && !hasSidebar} onClose={drawer.close} size={288}>
        <Drawer.Overlay />
        <Drawer.Content bg="transparent">
          <Sidebar
            heading={
              <>
                <Drawer.Title>
                  <Logo />
                </Drawer.Title>
                <Drawer.CloseButton className={classes.roundIcon} iconSize={20} aria-label="Close menu" />
              </>
            }
            onNavigate={drawer.close}
          />
        </Drawer.Content>
      </Drawer.Root>
      <main ref={mainRef} id="main" tabIndex={-1} className={classes.main}>
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
