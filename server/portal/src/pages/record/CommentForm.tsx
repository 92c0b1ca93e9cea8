import { Button, Stack, Textarea } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useBlocker } from "react-router";
import { commentInputSchema } from "../../../../src/domain/annotationSchemas.ts";
import { api, getResponseData } from "../../api/client.ts";
import { ConfirmDialog } from "../../components/ConfirmDialog.tsx";
import { ErrorAlert } from "../../components/ErrorAlert.tsx";

export function CommentForm({ sessionId }: { sessionId: string }): ReactNode {
  const form = useForm({ initialValues: { text: "" }, validate: schemaResolver(commentInputSchema, { sync: true }) });
  const hasText = form.values.text.trim() !== "";
  const navigationBlocker = useBlocker(hasText);
  const addComment = useMutation({
    mutationFn: (body: { text: string }) =>
      getResponseData(
        api.POST("/portal/api/evaluations/{sessionId}/comments", { params: { path: { sessionId } }, body }),
      ),
    onSuccess: () => form.reset(),
  });

  return (
    <div>
      <form onSubmit={form.onSubmit((values) => addComment.mutate(values))}>
        <Stack gap="xs">
          <Textarea
            aria-label="Add a comment"
            placeholder="Add a comment"
            autosize
            maxRows={10}
            styles={{ input: { paddingBlock: 10 } }}
            readOnly={addComment.isPending}
            {...form.getInputProps("text")}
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
          onSubmit={() => navigationBlocker.proceed()}
          onClose={() => navigationBlocker.reset()}
        >
          It isn’t saved yet, and leaving this record discards it.
        </ConfirmDialog>
      )}
    </div>
  );
}
