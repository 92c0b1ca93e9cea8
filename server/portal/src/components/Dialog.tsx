import { Modal } from "@mantine/core";
import { useEffect, useState, type ReactNode } from "react";

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal that is open while mounted, so each opening starts with fresh state. A click outside keeps it open. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  // Modal restores focus only when `opened` changes, not on unmount.
  const [opener] = useState(document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );

  return (
    <Modal.Root opened centered radius="lg" padding="xl" size={480} closeOnClickOutside={false} onClose={onClose}>
      <Modal.Overlay />
      <Modal.Content>
        {/* Without this role, the header element is a second banner landmark. */}
        <Modal.Header role="presentation" pt="md" pb="xs">
          <Modal.Title fz="xl" lh="xl" fw={700} style={{ overflowWrap: "anywhere" }}>
            {title}
          </Modal.Title>
          <Modal.CloseButton size="xl" iconSize={22} aria-label="Close" />
        </Modal.Header>
        <Modal.Body>{children}</Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}
