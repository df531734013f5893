import axios from "axios";

import { api, TIMEOUT_MS } from "./client";

const STYLES = { light: "outdoors-v12", dark: "dark-v11" };

export const exploreApi = {
  pins: (query) => api.get("/profiles/pins", query),

  /**
   * Mapbox's style as JSON text, with the local place names instead of the English ones. The phones'
   * `localizeLabels` cannot do this: Turkish is not among its languages.
   */
  async mapStyle(scheme, token) {
    // Not the app's client, which would send the user's token along.
    const { data } = await axios.get(`https://api.mapbox.com/styles/v1/mapbox/${STYLES[scheme]}`, {
      params: { access_token: token },
      timeout: TIMEOUT_MS,
    });
    return JSON.stringify(data).replaceAll('"name_en"', '"name"');
  },
};
