// `npm run faults`: the fault tests at full size, on both databases. `npm test` runs them smaller.
process.env.FAULTS = "full";
process.argv.push("sqlite", "postgres", "faults");
await import("./test.js");
