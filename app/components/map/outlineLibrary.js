// Loaded on demand. Import nothing of the app here: Metro would move it into the first load.
export { default as outlines } from "@tarim-agi/rules/geography/province-outlines.json";
