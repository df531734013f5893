import { buildServer } from "#server/build.js";
import { openContext } from "#server/platform/context.js";
import { readSettings } from "#server/platform/settings.js";
import { updateProfile } from "#server/profiles/queries.js";

import { createClient } from "./client.js";
import { createTestDatabase } from "./databases.js";
import { KARATAY, PASSWORD } from "./samples.js";

const NAMES = { member: "Örnek Üye", farmer: "Örnek Çiftlik", expert: "Örnek Danışmanlık" };

/**
 * The real server on an empty database and a free loopback port, with a clock that a test can move.
 * `settings` are given as in the environment.
 */
export async function openWorld({ settings, ...options } = {}) {
  const database = await createTestDatabase(process.env.TEST_DATABASE_TEMPLATE);
  let travelled = 0;
  let latest = 0;
  // Never the same millisecond twice, so that what a test does in turn is ordered in turn.
  const now = () => (latest = Math.max(latest + 1, Date.now() + travelled));

  const environment = { LOG_LEVEL: "error", DATABASE_URL: database.url, ...settings };
  const context = await openContext(readSettings(environment), { temporary: true, now });
  const app = await buildServer(context, options);
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  const visitor = createClient(url);
  let accounts = 0;

  /** A client for a new account that has no profile yet. */
  async function signUp(login = `kisi${(accounts += 1)}@ornek.example`) {
    const { token, profile, recoveryCode } = await visitor.ok.post("/auth/sign-up", {
      login,
      password: PASSWORD,
      acceptTerms: true,
    });
    return Object.assign(createClient(url, token), { id: profile.id, login, recoveryCode });
  }

  const withProfile =
    (type) =>
    async ({ login, ...profile } = {}) => {
      const user = await signUp(login);
      await user.ok.put("/me", { type, displayName: NAMES[type], ...KARATAY, interests: [201], ...profile });
      return user;
    };

  return {
    app,
    context,
    url,
    visitor,
    signUp,
    member: withProfile("member"),
    farmer: withProfile("farmer"),
    expert: withProfile("expert"),
    async moderator(profile) {
      const user = await withProfile("member")(profile);
      await updateProfile(context.db, user.id, { role: "moderator" });
      return user;
    },
    travel(milliseconds) {
      travelled += milliseconds;
      latest += milliseconds;
    },
    runJob: (name) => app.jobs.run(name),
    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await database.drop();
    },
  };
}

/** A world that closes with the test. */
export async function startWorld(t, options) {
  const world = await openWorld(options);
  t.after(() => world.close());
  return world;
}
