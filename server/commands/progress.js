import { HostError } from "#server/platform/errors.js";

const count = (number) => number.toLocaleString("en");

export const describeTally = ({ records, files }) => `${count(records)} records and ${count(files)} files`;

/**
 * Runs long work, prints the tally that it keeps, and returns that. Ctrl-C aborts its `signal`,
 * so that it tidies up as after any failure.
 */
export async function withProgress(label, work) {
  const tally = { records: 0, files: 0, missingFiles: 0 };
  const { stderr } = process;
  const report = () => stderr.write(`${label}: ${describeTally(tally)}${stderr.isTTY ? "\r" : "\n"}`);
  const timer = setInterval(report, stderr.isTTY ? 250 : 5000);

  const stopping = new AbortController();
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => stopping.abort());

  try {
    await work({ tally, signal: stopping.signal });
    return tally;
  } catch (error) {
    throw error.name === "AbortError"
      ? new HostError(`${label} was stopped, and left nothing behind.`)
      : error;
  } finally {
    clearInterval(timer);
    if (stderr.isTTY) stderr.clearLine(0);
  }
}
