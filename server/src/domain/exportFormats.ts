export const EXPORT_FORMATS = ["xlsx", "csv"] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** Bounds the shared string table, the only part of a workbook that stays in memory. CSV has no limit. */
export const MAX_XLSX_ROW_COUNT = 200_000;
