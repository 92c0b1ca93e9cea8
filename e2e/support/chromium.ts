import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns the executable that CHROMIUM_PATH names or, without that setting, the first Chromium on PATH. */
export function findChromium(): string | undefined {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  return candidates.map((candidate) => which.sync(candidate, { nothrow: true })).find((match) => match !== null);
}

export function exitIfChromiumMissing(): void {
  if (findChromium() !== undefined) return;
  console.error(
    process.env.CHROMIUM_PATH
      ? `CHROMIUM_PATH "${process.env.CHROMIUM_PATH}" is not an executable file.`
      : "Chromium is not on PATH. Install it, or set CHROMIUM_PATH to the executable of Chromium or Chrome.",
  );
  process.exit(1);
}
