import type { SyncApi } from "../api/syncApi";
import type { SqlConnection } from "../database/sqlConnection";
import type { Device } from "../device/device";

/** Everything that an entry point passes to the app. */
export interface AppDependencies {
  device: Device;
  openDatabase(): Promise<SqlConnection>;
  /** Null when the build has no usable server address. */
  syncApi: SyncApi | null;
}
