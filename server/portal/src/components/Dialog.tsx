import { Flex, Modal } from "@mantine/core";
import { useEffect, type ReactNode } from "react";

interface DialogProps {
  title: string;
  width?: number;
  onClose: () => void;
  children: ReactNode;
}

/** A modal that is open while mounted, so each opening starts with fresh state. A click outside keeps it open. */
export function Dialog({ title, width = 480, onClose, children }: DialogProps): ReactNode {
  // Modal restores focus only when `opened` changes, not on unmount.
  useEffect(() => {
    const opener = document.activeElement;
    return () => {
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, []);

  return (
    <Modal.Root opened centered padding="xl" size={width} closeOnClickOutside={false} onClose={onClose}>
      <Modal.Overlay />
      {/* A transition's transform would clip the fixed list of a Select to the dialog. */}
      <Modal.Content radius="lg" transitionProps={{ duration: 0 }}>
        {/* Without this role, the header element is a second banner landmark. */}
        <Modal.Header role="presentation" pt="md" pb={6} style={{ alignItems: "start" }}>
          <Modal.Title fz="xl" lh="xl" fw={700} py="xs" style={{ overflowWrap: "anywhere" }}>
            {title}
          </Modal.Title>
          <Modal.CloseButton size="xl" iconSize={22} me={-6} aria-label="Close" />
        </Modal.Header>
        <Modal.Body>{children}</Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}

/** A dialog's buttons, the main one last. On a phone they stack at full width. */
export function DialogActions({ children }: { children: ReactNode }): ReactNode {
  return (
    <Flex direction={{ base: "column-reverse", xs: "row" }} justify="flex-end" gap="sm" mt="xs">
      {children}
    </Flex>
  );
}
