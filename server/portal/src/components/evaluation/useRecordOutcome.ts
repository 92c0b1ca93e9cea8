import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { OutcomeInput } from "../../../../src/domain/annotationSchemas.ts";
import { api, getResponseData } from "../../api/client.ts";
import { showSuccess } from "../notifications.tsx";

export function useRecordOutcome({
  id,
  recordNumber,
}: {
  id: string;
  recordNumber: number;
}): UseMutationResult<unknown, Error, OutcomeInput> {
  return useMutation({
    mutationFn: (body) =>
      getResponseData(
        api.POST("/portal/api/evaluations/{sessionId}/outcomes", { params: { path: { sessionId: id } }, body }),
      ),
    onSuccess: (_data, { kind }) => showSuccess(`No. ${recordNumber} was marked as ${kind}.`),
  });
}
