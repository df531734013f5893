import { buildWebAppIfStale, installPackages } from "./lib/setUp.js";

await installPackages();
await buildWebAppIfStale();
