export * from "@tarim-agi/rules/dates";
