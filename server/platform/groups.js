/** Rows by the value of a column, as `[value, rows]`. Node 20 has no `Map.groupBy`. */
export function groupBy(rows, column) {
  const groups = new Map();
  for (const row of rows) {
    const group = groups.get(row[column]);
    if (group) group.push(row);
    else groups.set(row[column], [row]);
  }
  return [...groups];
}
