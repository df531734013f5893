// The plain splash goes by itself when the first screen is drawn.
export { takeOverPage as hideSplash } from "./serverPage.web";
