// Wording that both the app and the server's pages show. The rest is in app/text/.

export const APP_NAME = "Tarım Ağı";

export const WORDING = {
  redacted: { phone: "[numara gizli]", point: "[konum gizli]" },
};

/** The title of a browser's tab. */
export const documentTitle = (title) => [title, APP_NAME].filter(Boolean).join(" · ");
