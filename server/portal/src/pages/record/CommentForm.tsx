import { Button, Stack, Textarea } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useBlocker } from "react-router";
import { commentInputSchema } from "../../../../src/domain/annotationSchemas.ts";
import { api, getResponseData } from "../../api/client.ts";
import { ConfirmDialog } from "../../components/ConfirmDialog.tsx";
import { ErrorAlert } from "../../components/ErrorAlert.tsx";
import { useStoredState } from "../../hooks/useStoredState.ts";

export function CommentForm({ sessionId }: { sessionId: string }): ReactNode {
  const [text, setText] = useStoredState(`comment-${sessionId}`, "");
  const hasText = text.trim() !== "";
  const validation = commentInputSchema.safeParse({ text });
  const navigationBlocker = useBlocker(
    ({ currentLocation, nextLocation }) => hasText && nextLocation.pathname !== currentLocation.pathname,
  );
  const addComment = useMutation({
    mutationFn: (body: { text: string }) =>
      getResponseData(
        api.POST("/portal/api/evaluations/{sessionId}/comments", { params: { path: { sessionId } }, body }),
      ),
    onSuccess: () => setText(""),
  });

  return (
    <div>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          if (validation.success) addComment.mutate(validation.data);
        }}
      >
        <Stack gap="xs">
          <Textarea
            aria-label="Add a comment"
            placeholder="Add a comment"
            autosize
            maxRows={10}
            readOnly={addComment.isPending}
            value={text}
            error={hasText && validation.error?.issues[0]?.message}
            onChange={(event) => setText(event.currentTarget.value)}
          />
          <ErrorAlert error={addComment.error} />
          {hasText && (
            <Button type="submit" loading={addComment.isPending}>
              Save comment
            </Button>
          )}
        </Stack>
      </form>
      {navigationBlocker.state === "blocked" && (
        <ConfirmDialog
          title="Discard your comment?"
          submitLabel="Discard"
          mutation={addComment}
          onSubmit={() => {
            setText("");
            navigationBlocker.proceed();
          }}
          onClose={() => navigationBlocker.reset()}
        >
          It isn’t saved yet, and leaving this record discards it.
        </ConfirmDialog>
      )}
    </div>
  );
}
