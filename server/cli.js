#!/usr/bin/env node
import { Command } from "commander";

import manifest from "../package.json" with { type: "json" };
import { HostError } from "./platform/errors.js";
import { isDatabaseAway, isDiskFull, StorageError } from "./platform/outages.js";
import { describeSettings } from "./platform/settings.js";

// Whatever a command writes holds personal data, so it is for this user alone.
process.umask(0o077);

/** Loads a command when it runs, so that a backup does not carry the whole server in memory. */
const from =
  (file, name) =>
  async (...input) =>
    (await import(`./commands/${file}.js`))[name](...input);

const program = new Command("tarim-agi")
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText("afterAll", `\nSettings, read from the environment:\n${describeSettings()}`);

program
  .command("serve")
  .description("migrate, then serve the API, photos and the web app on one port")
  .action(from("serve", "serve"));

program
  .command("demo")
  .description("serve sample content from memory; nothing is kept")
  .action(from("demo", "demo"));

program
  .command("moderator")
  .description("give an account the moderator role")
  .argument("<login>", "its e-mail address or mobile number")
  .option("--remove", "take the role away")
  .action(from("accounts", "setModerator"));

program
  .command("find-account")
  .description("print the logins of the profiles with a name or a public phone number")
  .argument("<name-or-number...>", "as the profile shows it")
  .action(from("accounts", "findLogins"));

program
  .command("reset-password")
  .description("print a new recovery code, with which its owner sets a new password")
  .argument("<login>", "the account's e-mail address or mobile number")
  .action(from("accounts", "resetPassword"));

program
  .command("erase-photo")
  .description("erase a photo at once, whatever shows it")
  .argument("<address>", "its address, such as https://tarim.example/uploads/<id>.jpg")
  .action(from("photos", "erasePhoto"));

program
  .command("backup")
  .description("write all records and files to one archive, also while the server runs")
  .argument("<file>", "the archive to make, such as 2027-01-06.tar; it must not exist")
  .option("--files <folder>", "keep the files there instead, and copy only those that it lacks")
  .action(from("backup", "backUpTo"));

program
  .command("restore")
  .description("fill an empty database and folder or bucket from an archive")
  .argument("<file>", "an archive that backup made, with this release or an earlier one")
  .option("--files <folder>", "the folder that the backup was made with, if any")
  .action(from("backup", "restoreFrom"));

program
  .command("job")
  .description("run one of the scheduled jobs now, or list their names")
  .argument("[name]", "such as erase-due-accounts")
  .action(from("maintenance", "runJob"));

program
  .command("vacuum")
  .description("rewrite the embedded database without stray copies of erased rows; stop the server first")
  .action(from("maintenance", "rewriteDatabase"));

/** One line for what the host can fix. Anything else is a fault of ours, and keeps its stack. */
function explain(error) {
  if (error instanceof HostError || error instanceof StorageError) return error.message;
  if (isDiskFull(error)) return `The disk is full: ${error.message}`;
  if (isDatabaseAway(error)) return `The database does not answer: ${error.message || error.code}`;
  if (error.syscall) return error.message;
  throw error;
}

await program.parseAsync().catch((error) => program.error(explain(error)));
