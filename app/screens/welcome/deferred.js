export { default as Welcome } from "./AccountSteps";
export { default as Terms } from "./TermsScreen";
