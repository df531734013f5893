export { default as About } from "./AboutScreen";
export { default as Account } from "./AccountScreen";
export { default as ProfileEditor } from "./ProfileEditorScreen";
export { default as Security } from "./SecurityScreen";
