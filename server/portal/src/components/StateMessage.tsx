import { Stack, Text, Title } from "@mantine/core";
import type { ReactNode } from "react";
import type { Tone } from "../theme/theme.ts";
import { Illustration } from "./Illustration.tsx";

interface StateMessageProps {
  icon: string;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  description: ReactNode;
  action?: ReactNode;
}

/** The layout of every empty, error, forbidden and not-found state. It has no background: put it in a Card. */
export function StateMessage({ icon, tone = "success", title, description, action }: StateMessageProps): ReactNode {
  return (
    <Stack align="center" ta="center" gap="xs" py={{ base: "sm", sm: "xl" }} px="xs">
      <Illustration icon={icon} tone={tone} />
      <Title order={2} mt={4}>
        {title}
      </Title>
      <Text c="dimmed" maw={420} mb={action ? "xs" : 0} style={{ overflowWrap: "anywhere", textWrap: "balance" }}>
        {description}
      </Text>
      {action}
    </Stack>
  );
}
