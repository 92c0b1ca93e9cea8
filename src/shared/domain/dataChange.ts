/** A committed write. Only a "content" change needs an upload. */
export type DataChange = { kind: "pairing" } | { kind: "content" | "draft" | "sync_status"; sessionId: string };

export type DataChangeListener = (change: DataChange) => void;
