// The Date header has whole seconds and arrives late, so a smaller difference is measurement noise.
const OFFSET_TOLERANCE_MS = 2_000;

/** The device clock, corrected by its offset from the server. */
export interface Clock {
  getTimeMs(): number;
  /** Returns the time `deltaMs` from now in ISO 8601. */
  getTimestamp(deltaMs?: number): string;
  getOffsetMs(): number;
  /** Returns the time of the server's latest response since launch, which no change of the device clock affects. */
  getLastServerTimeMs(): number | null;
  recordServerTime(serverTimeMs: number): void;
}

interface ClockOptions {
  getDeviceTimeMs(): number;
  initialOffsetMs: number;
  onOffsetChange(offsetMs: number): void;
}

export function createClock({ getDeviceTimeMs, initialOffsetMs, onOffsetChange }: ClockOptions): Clock {
  let offsetMs = initialOffsetMs;
  let lastServerTimeMs: number | null = null;
  const getTimeMs = (): number => getDeviceTimeMs() + offsetMs;

  return {
    getTimeMs,
    getTimestamp: (deltaMs = 0) => new Date(getTimeMs() + deltaMs).toISOString(),
    getOffsetMs: () => offsetMs,
    getLastServerTimeMs: () => lastServerTimeMs,
    recordServerTime(serverTimeMs) {
      lastServerTimeMs = serverTimeMs;
      if (Math.abs(serverTimeMs - getTimeMs()) > OFFSET_TOLERANCE_MS) {
        offsetMs = serverTimeMs - getDeviceTimeMs();
        onOffsetChange(offsetMs);
      }
    },
  };
}
