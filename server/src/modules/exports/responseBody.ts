import type { Readable } from "node:stream";

/**
 * Adapts `stream` to a response body that pulls one chunk at a time. A stream error aborts the response, and a closed
 * connection destroys the stream. The result of `Readable.toWeb` does not have the type that Hono accepts.
 */
export function createResponseBody(stream: Readable): ReadableStream<Uint8Array> {
  const chunks = stream.iterator();
  return new ReadableStream({
    async pull(controller) {
      const { done, value } = await chunks.next().catch(() => {
        // The HTTP server prints this error, and a database error would contain the query's parameters.
        throw new Error("Response body aborted: its source stream failed");
      });
      if (done) controller.close();
      else controller.enqueue(value);
    },
    cancel: () => void stream.destroy(),
  });
}
