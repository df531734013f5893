import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";

import { sql } from "kysely";

import { startInstallation } from "#server/testing/command.js";
import { dumpRecords, joinAs, until } from "#server/testing/hosted.js";
import { unzip } from "#server/testing/unzip.js";

import { leaveFootprint, MARK, PHONE, POINT } from "./support/footprint.js";

const LOGIN = `${MARK}giris@ornek.example`;
const NEIGHBOURS_PHONE = "5321112233";

/** A real installation on disk, in which one user has left every kind of trace. */
async function startWithFootprint(t) {
  const installation = await startInstallation(t);
  const server = await installation.start();
  const [user, neighbour, moderator] = await Promise.all([
    joinAs("farmer", server.url, LOGIN),
    joinAs("farmer", server.url),
    joinAs("member", server.url),
  ]);
  await installation.run("moderator", moderator.login);
  await neighbour.ok.put("/me", { phone: NEIGHBOURS_PHONE, photoUrl: (await neighbour.ok.upload()).url });

  const footprint = await leaveFootprint(user, { neighbour, moderator });
  await until(async () => (await installation.withDatabase(dumpRecords)).announcements.length === 0);
  return { installation, server, user, neighbour, moderator, ...footprint };
}

async function filesIn(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => path.join(parentPath, name));
}

/** The files of PostgreSQL's text indexes, as `{ name, bytes }`. */
async function readTextIndexes(db) {
  await sql`checkpoint`.execute(db);
  const files = sql`select relname as name, pg_read_binary_file(pg_relation_filepath(oid)) as bytes
    from pg_class where relname like '%Tokens%'`;
  return (await files.execute(db)).rows;
}

/** The tables and files that hold any of the traces. On SQLite the files include the database and its log. */
async function placesHolding(installation, traces) {
  const holds = (content) => traces.some((trace) => content.includes(trace));
  const tables = Object.entries(await installation.withDatabase(dumpRecords));
  const places = tables.filter(([, rows]) => rows.some(holds)).map(([name]) => name);
  for (const file of await filesIn(installation.env.DATA_DIR))
    if (holds(await readFile(file))) places.push(path.basename(file));
  return places;
}

test("a user can take all their data along, and erasure then leaves none of it", async (t) => {
  const stage = await startWithFootprint(t);
  const { installation, server, user, neighbour, moderator, photos } = stage;
  const traces = [MARK, PHONE, String(POINT.lat), ...photos];

  await t.test("the export has what the user wrote, and nobody else's private data", async () => {
    const exported = await user.ok.get("/me/export");
    const json = JSON.stringify(exported);
    // prettier-ignore
    const written = [
      "giris", "ad", "tanitim", "site", "meslek", "acik", "satilan", "gizlenen", "taslak", "hizmet", "ucret",
      "unvan", "not", "soru", "yanitsiz", "yanit", "tesekkur", "neden", "aciklama", "gerekce", "ret", "arama",
    ];
    assert.deepEqual(
      written.filter((word) => !new RegExp(`${MARK}${word}\\b`).test(json)),
      [],
    );
    assert.equal(exported.followers[0].profileId, neighbour.id);
    assert.deepEqual([exported.profile.district, exported.profile.lat], ["Karatay", POINT.lat]);
    assert.deepEqual(
      photos.filter((url) => !exported.files.some((file) => file.url === server.url + url)),
      [],
    );

    const secrets = [NEIGHBOURS_PHONE, neighbour.login, `${MARK}sikayet`, "argon2", "Hash"];
    assert.deepEqual(
      secrets.filter((secret) => json.includes(secret)),
      [],
    );
  });

  await t.test("the archive has those records, with names, and every file", async () => {
    const { "tarim-agi-verilerim.json": json, ...files } = await unzip(await user.ok.get("/me/export.zip"));
    const exported = JSON.parse(json);
    assert.deepEqual(exported.ads, (await user.ok.get("/me/export")).ads);
    assert.deepEqual(
      [exported.follows[0].displayName, exported.favourites[0].title, exported.profile.nameKey],
      ["Örnek Çiftlik", "Ekmeklik buğday", undefined],
    );

    assert.deepEqual(exported.files.map(({ url }) => path.normalize(url)).sort(), Object.keys(files).sort());
    assert.ok(Object.keys(files).some((name) => name.startsWith("documents/")));
    for (const [name, bytes] of Object.entries(files)) assert.deepEqual(bytes, await user.ok.get(`/${name}`));
  });

  const before = await placesHolding(installation, traces);
  for (const table of ["accounts", "reports", "moderationLog", "notices", "drafts", "replies"])
    assert.ok(before.includes(table), `the search would not find a trace in ${table}`);

  await user.ok.post("/me/deletion-request", { early: true });
  await moderator.ok.post(`/moderation/deletion-requests/${user.id}/complete`);

  await t.test("no table, file or log line holds a trace", async () => {
    assert.deepEqual(await placesHolding(installation, traces), []);
    assert.deepEqual(
      traces.filter((trace) => server.output.includes(trace)),
      [],
    );

    const tables = Object.entries(await installation.withDatabase(dumpRecords));
    assert.deepEqual(
      tables.filter(([, rows]) => rows.join().includes(user.id)),
      [],
    );
  });

  if (installation.env.DATABASE_URL) {
    await t.test("the nightly job takes the words out of PostgreSQL's text indexes", async () => {
      const holders = async () =>
        (await installation.withDatabase(readTextIndexes))
          .filter(({ bytes }) => bytes.includes(MARK))
          .map(({ name }) => name);
      assert.ok((await holders()).includes("adSearchTokens"));
      // As a run that was cut short leaves it.
      const cutShort = sql`alter index "adSearchTokens" rename to "adSearchTokens_ccold";
        create index "adSearchTokens" on "adSearch" using gin (tokens)`;
      await installation.withDatabase((db) => cutShort.execute(db));
      await installation.run("job", "compact-search-indexes");
      assert.deepEqual(await holders(), []);
    });
  }

  await t.test("only the neighbour's pictures are left", async () => {
    const { photoUrl } = await neighbour.ok.get("/me");
    const pictures = (await filesIn(installation.env.DATA_DIR)).filter((file) => file.endsWith(".jpg"));
    const owners = pictures.map((file) => path.basename(file).split(".")[0]);
    assert.deepEqual(owners, Array(2).fill(path.basename(photoUrl, ".jpg")));
    for (const url of photos) assert.equal((await neighbour.get(url)).status, 404);
  });

  await t.test("others' posts remain, beside empty placeholders", async () => {
    const threadOf = async ({ id }) =>
      (await neighbour.all(`/replies?topic=${id}`)).map(({ body, erased }) => [body, erased]);
    assert.deepEqual(await threadOf(stage.answered), [
      [stage.answer.body, false],
      ["", true],
    ]);
    assert.deepEqual(await threadOf(stage.theirs), [["", true]]);
    assert.equal((await neighbour.ok.get(`/topics/${stage.answered.id}`)).author, null);
    assert.equal((await moderator.get(`/topics/${stage.unanswered.id}`)).status, 404);
    for (const list of ["reports", "hidings", "log"]) await moderator.all(`/moderation/${list}`);
  });
});
