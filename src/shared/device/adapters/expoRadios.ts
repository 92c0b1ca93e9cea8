import { getNetworkStateAsync, NetworkStateType } from "expo-network";
import { BleManager, State } from "react-native-ble-plx";
import { createMutex } from "../../domain/mutex";
import type { BluetoothState, Radios, RadioStatus } from "../radios";
import { pollStatus } from "./polling";
import { awaitWithTimeout } from "./timeout";

/** iOS reports no state until the user has answered its permission prompt. */
const BLUETOOTH_TIMEOUT_MS = 15_000;

const UNKNOWN_STATUS: RadioStatus = { wifi: "unknown", cellular: "unknown" };

const RADIO_STATUSES: Partial<Record<NetworkStateType, RadioStatus>> = {
  [NetworkStateType.WIFI]: { wifi: "connected", cellular: "unknown" },
  [NetworkStateType.CELLULAR]: { wifi: "not_connected", cellular: "connected" },
  [NetworkStateType.NONE]: { wifi: "not_connected", cellular: "not_connected" },
};

/** `State.Unknown` and `State.Resetting` are transient, so they have no entry. */
const BLUETOOTH_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: "on",
  [State.PoweredOff]: "off",
  [State.Unsupported]: "unsupported",
  [State.Unauthorized]: "unknown",
};

async function readStatus(): Promise<RadioStatus> {
  const { type = NetworkStateType.UNKNOWN } = await getNetworkStateAsync();
  return RADIO_STATUSES[type] ?? UNKNOWN_STATUS;
}

async function readBluetoothState(signal: AbortSignal): Promise<BluetoothState> {
  if (signal.aborted) return "unknown";
  // The constructor shows the iOS permission prompt.
  const manager = new BleManager();
  let stopPolling: (() => void) | undefined;
  const settledState = new Promise<BluetoothState>((resolve) => {
    stopPolling = pollStatus(
      () => manager.state(),
      State.Unknown,
      (nativeState) => {
        const state = BLUETOOTH_STATES[nativeState];
        if (state) resolve(state);
      },
    );
  });
  try {
    return await awaitWithTimeout(settledState, {
      operationName: "Bluetooth check",
      timeoutMs: BLUETOOTH_TIMEOUT_MS,
      signal,
    });
  } finally {
    stopPolling?.();
    await manager.destroy();
  }
}

export function createExpoRadios(): Radios {
  // BleManager is a singleton, so one check would destroy the manager of an overlapping check.
  const mutex = createMutex();
  return {
    subscribe: (listener) => pollStatus(readStatus, UNKNOWN_STATUS, listener),
    checkBluetooth: (signal) => mutex.runExclusive(() => readBluetoothState(signal)).catch(() => "unknown"),
  };
}
