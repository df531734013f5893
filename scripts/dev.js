// `npm run dev`: the server restarts and the app reloads as their files change.
import { APP, EXPO_ENV, ROOT } from "./lib/run.js";
import { installPackages } from "./lib/setUp.js";

const { PORT = "3000", APP_PORT = "8081", EXPO_PUBLIC_SERVER_URL = `http://localhost:${PORT}` } = process.env;

await installPackages();
const { buildFonts } = await import("./web/fonts.js");
const { concurrently } = await import("concurrently");
await buildFonts();

const { result } = concurrently(
  [
    {
      name: "server",
      command: "node --watch server/cli.js serve",
      cwd: ROOT,
      env: { APP_ORIGIN: `http://localhost:${APP_PORT}` },
    },
    {
      name: "app",
      command: `npx expo start --port ${APP_PORT}`,
      cwd: APP,
      env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL },
    },
  ],
  { killOthersOn: ["failure", "success"] },
);
console.log(`The app will be at http://localhost:${APP_PORT}`);
await result.catch(() => (process.exitCode = 1));
