import { installPackages } from "./lib/setUp.js";

await installPackages();
