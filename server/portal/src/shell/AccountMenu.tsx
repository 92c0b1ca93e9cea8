import { Box, Menu, Text, UnstyledButton, useMantineColorScheme, type MantineColorScheme } from "@mantine/core";
import {
  mdiAccountOutline,
  mdiCheck,
  mdiLockOutline,
  mdiLogout,
  mdiThemeLightDark,
  mdiWeatherNight,
  mdiWhiteBalanceSunny,
} from "@mdi/js";
import type { ReactNode } from "react";
import { Link } from "react-router";
import { ROLE_LABELS } from "../../../src/domain/roles.ts";
import { Icon } from "../components/Icon.tsx";
import { showError } from "../components/notifications.tsx";
import { signOut } from "../session/signOut.ts";
import { useSession } from "../session/useSession.ts";
import classes from "./Shell.module.css";

const COLOR_SCHEMES: { value: MantineColorScheme; label: string; icon: string }[] = [
  { value: "auto", label: "Automatic", icon: mdiThemeLightDark },
  { value: "light", label: "Light", icon: mdiWhiteBalanceSunny },
  { value: "dark", label: "Dark", icon: mdiWeatherNight },
];

export function AccountMenu({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  const { user } = useSession();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  return (
    <Menu position="top-start" width="target">
      <Menu.Target>
        <UnstyledButton className={classes.account} aria-label={`Account: ${user.name} ${ROLE_LABELS[user.role]}`}>
          <span className={classes.roundIcon}>
            <Icon path={mdiAccountOutline} size={22} />
          </span>
          <Box miw={0}>
            <Text size="sm" fw={600} truncate>
              {user.name}
            </Text>
            <Text size="xs">{ROLE_LABELS[user.role]}</Text>
          </Box>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown className={classes.menu}>
        <Menu.Label>Theme</Menu.Label>
        {COLOR_SCHEMES.map(({ value, label, icon }) => (
          <Menu.Item
            key={value}
            aria-current={value === colorScheme}
            leftSection={<Icon path={icon} />}
            rightSection={value === colorScheme && <Icon path={mdiCheck} size={18} />}
            onClick={() => setColorScheme(value)}
          >
            {label}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item
          component={Link}
          to="/change-password"
          leftSection={<Icon path={mdiLockOutline} />}
          onClick={onNavigate}
        >
          Change password
        </Menu.Item>
        <Menu.Item leftSection={<Icon path={mdiLogout} />} onClick={() => void signOut().catch(showError)}>
          Sign out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
