export * from "@tarim-agi/rules/metrics";
