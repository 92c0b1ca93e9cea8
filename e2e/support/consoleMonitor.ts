import type { BrowserContext, ConsoleMessage } from "@playwright/test";

/** Collects the console errors, console warnings and uncaught exceptions of browser contexts. */
export class ConsoleMonitor {
  readonly problems: string[] = [];
  private readonly allowedUrlPatterns: RegExp[] = [];

  watchContext(context: BrowserContext): void {
    context.on("weberror", (webError) => this.problems.push(`uncaught: ${webError.error().stack}`));
    context.on("console", (message) => {
      if (["error", "warning"].includes(message.type()) && !this.isAllowedFailure(message)) {
        this.problems.push(`${message.type()}: ${message.text()} (${message.location().url})`);
      }
    });
  }

  /** Chromium logs every 4xx, 5xx or aborted request as an error. Call this before a request that should fail. */
  allowFailedRequests(urlPattern: RegExp): void {
    this.allowedUrlPatterns.push(urlPattern);
  }

  private isAllowedFailure(message: ConsoleMessage): boolean {
    return (
      message.text().startsWith("Failed to load resource") &&
      this.allowedUrlPatterns.some((urlPattern) => urlPattern.test(message.location().url))
    );
  }
}
