import { useDeferredValue, useEffect, type ReactNode } from "react";
import { Keyboard, Modal, Pressable, StyleSheet } from "react-native";
import { useActiveDialogRequest } from "../hooks/useDialog";
import { createThemedStyles } from "../theme";
import { ActionSheet } from "./ActionSheet";
import { Dialog } from "./Dialog";
import { DialogTapGuard } from "./DialogTapGuard";
import { FadeInView } from "./FadeInView";

/**
 * Renders the dialog store's active request. iOS cannot present a modal while another is being dismissed, so all
 * requests share one `Modal` that has no native transition.
 */
export function DialogHost(): ReactNode {
  const styles = useStyles();
  const request = useActiveDialogRequest();
  const isOpen = request !== undefined;
  // Keeps the modal presented when the caller opens another dialog as soon as its promise resolves.
  const wasOpen = useDeferredValue(isOpen);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  function dismissRequest(): void {
    request?.close(null);
  }

  return (
    <>
      <DialogTapGuard isDialogOpen={isOpen} />
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType="none"
        aria-label={request?.options.title}
        visible={isOpen || wasOpen}
        onRequestClose={dismissRequest}
      >
        <FadeInView onAccessibilityEscape={dismissRequest} style={styles.scrim}>
          {request?.kind === "dialog" && <Dialog key={request.id} {...request.options} onClose={request.close} />}
          {request?.kind === "actionSheet" && (
            <>
              <ActionSheet key={request.id} {...request.options} onClose={request.close} />
              {/* A dialog has no such backdrop: the second press of the double tap that opened it would dismiss it. */}
              <Pressable
                aria-hidden
                tabIndex={-1}
                testID="dialog-backdrop"
                onPress={dismissRequest}
                style={StyleSheet.absoluteFill}
              />
            </>
          )}
        </FadeInView>
      </Modal>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
