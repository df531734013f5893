// `npm start` and `npm run demo`: sets up what is missing, then becomes the command itself.
import { buildWebAppIfStale, installPackages } from "./lib/setUp.js";

await installPackages();
await buildWebAppIfStale();
await import("#server/cli.js");
