import { Menu, UnstyledButton } from "@mantine/core";
import { mdiCheck, mdiUnfoldMoreHorizontal } from "@mdi/js";
import type { ReactNode } from "react";
import { Icon } from "../components/Icon.tsx";
import { useSession } from "../session/useSession.ts";
import classes from "./Shell.module.css";

export function StoreSwitcher(): ReactNode {
  const { user, store, selectStore } = useSession();
  if (user.stores.length === 1) return <div className={classes.storeSwitcher}>{store.name}</div>;
  return (
    <Menu width="target">
      <Menu.Target>
        <UnstyledButton className={classes.storeSwitcher} aria-label={`Store: ${store.name}`}>
          {store.name}
          <Icon path={mdiUnfoldMoreHorizontal} size={18} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown className={classes.menu}>
        {user.stores.map(({ id, name }) => (
          <Menu.Item
            key={id}
            aria-current={id === store.id}
            rightSection={id === store.id && <Icon path={mdiCheck} size={18} />}
            onClick={() => selectStore(id)}
          >
            {name}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
