import { z, type OpenAPIHono } from "@hono/zod-openapi";
import type { StepKey } from "../../domain/session.ts";

const networkStateSchema = z.enum(["connected", "not_connected", "unknown"]);

function defineReadings(shape: z.ZodRawShape): z.ZodObject {
  return z.object(shape).partial();
}

/** The known reading keys of each step. Numbers have no range, because faulty hardware reports any value. */
export const READINGS_SCHEMAS: Record<StepKey, z.ZodObject> = {
  display: defineReadings({
    viewedColorCount: z.number(),
    minBrightnessPercent: z.number(),
    maxBrightnessPercent: z.number(),
  }),
  touch: defineReadings({
    cellMap: z
      .string()
      .regex(/^[01]{96}$/, "must be 96 characters of 0 and 1")
      .openapi({ description: "12 rows of 8 cells, row by row. 1 is a touched cell." }),
    pinchScale: z.number(),
    swipeCount: z.number(),
  }),
  battery: defineReadings({
    levelPercent: z.number(),
    chargingState: z.enum(["charging", "not_charging", "unknown"]),
    wasChargingObserved: z.boolean(),
  }),
  camera: defineReadings({ isPermissionDenied: z.boolean() }),
  audio: defineReadings({
    wasSpeakerTonePlayed: z.boolean(),
    wasEarpieceTonePlayed: z.boolean(),
    wasRecordingPlayed: z.boolean(),
    isPermissionDenied: z.boolean(),
  }),
  motion: defineReadings({ maxTiltDegrees: z.number(), shakeCount: z.number() }),
  buttons: defineReadings({
    volumeUpPressCount: z.number(),
    volumeDownPressCount: z.number(),
    silentSwitchToggleCount: z.number(),
  }),
  connectivity: defineReadings({
    wifiState: networkStateSchema,
    cellularState: networkStateSchema,
    bluetoothState: z.enum(["on", "off", "unsupported", "unknown"]),
  }),
};

/** Adds DisplayReadings, TouchReadings and so on to the OpenAPI components. */
export function registerReadingsSchemas(registry: OpenAPIHono["openAPIRegistry"]): void {
  for (const [stepKey, schema] of Object.entries(READINGS_SCHEMAS)) {
    registry.register(`${stepKey.charAt(0).toUpperCase()}${stepKey.slice(1)}Readings`, schema);
  }
}
