import { Button, Stack, Text, Textarea } from "@mantine/core";
import { useClipboard } from "@mantine/hooks";
import { mdiCheck, mdiContentCopy } from "@mdi/js";
import type { ReactNode } from "react";
import { formatDateTime } from "../../../../src/domain/storeTime.ts";
import type { Schemas } from "../../api/client.ts";
import { Dialog, DialogActions } from "../../components/Dialog.tsx";
import { Icon } from "../../components/Icon.tsx";
import { useSession } from "../../session/useSession.ts";

export type IssuedLink = Schemas["PasswordLink"] & { recipientName: string };

export function LinkDialog({ link, onClose }: { link: IssuedLink; onClose: () => void }): ReactNode {
  const { store } = useSession();
  const clipboard = useClipboard();
  return (
    <Dialog title={`Give this link to ${link.recipientName}`} onClose={onClose}>
      <Stack>
        <Text c="dimmed">
          Gradebench sends no email. Anyone who opens the link can set this account’s password, so share it privately.
          It is shown only now.
        </Text>
        <Textarea
          label={link.kind === "invitation" ? "Invitation link" : "Reset link"}
          description={`Works once, until ${formatDateTime(link.expiresAt, store.timeZone)}.`}
          error={clipboard.error && "Your browser blocked copying. Select the link and copy it yourself."}
          value={link.url}
          readOnly
          autosize
          onFocus={(event) => event.currentTarget.select()}
          styles={{
            input: { fontFamily: "var(--font-code)", fontSize: "var(--mantine-font-size-xs)", wordBreak: "break-all" },
          }}
        />
        <DialogActions>
          <Button variant="default" onClick={onClose}>
            Done
          </Button>
          <Button
            data-autofocus
            leftSection={<Icon path={clipboard.copied ? mdiCheck : mdiContentCopy} />}
            onClick={() => clipboard.copy(link.url)}
          >
            {clipboard.copied ? "Copied" : "Copy link"}
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
