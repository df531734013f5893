import { Refusal } from "#server/platform/errors.js";

import { planImport } from "./plan.js";
import { readTable } from "./table.js";

export { writeAds } from "./exportFile.js";

/** A refusal is returned as plain data, since an error loses its class between threads. */
export async function planFile({ bytes, seller, ads }) {
  try {
    const table = await readTable(bytes);
    return { rows: planImport(table, { seller, ads }), ignoredColumns: table.ignoredColumns };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { ...error, message: error.message } };
    throw error;
  }
}
