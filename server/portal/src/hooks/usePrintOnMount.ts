import { useEffect } from "react";

async function waitForPrintResources(): Promise<void> {
  await Promise.allSettled(Array.from(document.images, (image) => image.decode()));
  await document.fonts.ready;
}

/** Opens the browser's print dialog once the page's images and fonts have loaded. */
export function printPage(signal?: AbortSignal): void {
  void waitForPrintResources().then(() => {
    if (!signal?.aborted) window.print();
  });
}

export function usePrintOnMount(isEnabled = true): void {
  useEffect(() => {
    const controller = new AbortController();
    if (isEnabled) printPage(controller.signal);
    return () => controller.abort();
  }, [isEnabled]);
}
