import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

/** A folder with the least of a web app: an HTML file for pages to be written into. */
export async function plainWebApp(t) {
  const folder = await mkdtemp(path.join(tmpdir(), "tarim-agi-web-"));
  t.after(() => rm(folder, { recursive: true }));
  await writeFile(path.join(folder, "index.html"), '<title>Tarım Ağı</title></head><div id="root"></div>');
  return folder;
}
