import { Center, Loader } from "@mantine/core";
import type { ReactNode } from "react";

export function FullPageLoader(): ReactNode {
  return (
    <Center h="100dvh" role="status" aria-label="Loading">
      <Loader />
    </Center>
  );
}
