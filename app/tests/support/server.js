import { fork } from "node:child_process";
import { once } from "node:events";

let child, ended;

async function nextMessage() {
  const [message] = await Promise.race([once(child, "message"), ended]);
  if (child.exitCode !== null) throw new Error("The server's process has ended");
  return message;
}

const command =
  (name) =>
  async (...inputs) => {
    child.send({ name, inputs });
    const { answer, failure } = await nextMessage();
    if (failure) throw new Error(failure);
    return answer;
  };

/** The test's own way to the server, past the app. Each command is in serverProcess.mjs; await one at a time. */
export const server = {
  async start() {
    child = fork(require.resolve("./serverProcess.mjs"), { execArgv: [] });
    ended = once(child, "exit");
    server.url = (await nextMessage()).url;
  },
  async stop() {
    child.disconnect();
    await ended;
  },
  ...Object.fromEntries(
    ["person", "call", "status", "publishAd", "photo", "pdf"].map((name) => [name, command(name)]),
  ),
};
