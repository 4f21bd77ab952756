import { toIsoString } from '../calendar/toIsoString';

const snakeCaseNames = new Map<string, string>();

export function toSnakeCase(name: string): string {
  let snakeCaseName = snakeCaseNames.get(name);
  if (!snakeCaseName) {
    snakeCaseName = name.replace(/[A-Z]/g, '_$&').toLowerCase();
    snakeCaseNames.set(name, snakeCaseName);
  }
  return snakeCaseName;
}

function toColumnValues(row: object): Record<string, unknown> {
  const columnValues: Record<string, unknown> = {};
  for (const name in row) {
    const value: unknown = row[name as keyof typeof row];
    // PostgreSQL fills a missing column with null.
    if (value !== null) {
      columnValues[toSnakeCase(name)] =
        value instanceof Date ? toIsoString(value) : value;
    }
  }
  return columnValues;
}

/** The argument of `json_populate_recordset`, with which one prepared statement inserts any row count. */
export function toRecordsetJson(rows: readonly object[]): string {
  return JSON.stringify(rows.map(toColumnValues));
}
