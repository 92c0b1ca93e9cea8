import { Box, Center, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { Logo } from "../components/Logo.tsx";

/** The frame of pages shown without a sign-in. */
export function PublicLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <Center component="main" mih="100dvh" px="md" py={32} style={{ background: "var(--gradient-brand)" }}>
      <Box w="100%" maw={420}>
        <Stack align="center" gap="xs" mb={28} c="var(--color-on-brand)">
          <Box component="h1" m={0}>
            <Logo size={52} />
          </Box>
          <Text ta="center">The back office of your trade-in counter</Text>
        </Stack>
        {children}
      </Box>
    </Center>
  );
}
