import { boolean, orNull, record, text } from "./http/shapes.js";

/** The base of links that leave the app. */
export const publicOrigin = (request) =>
  request.server.context.settings.publicUrl ?? `${request.protocol}://${request.host}`;

export const siteShape = record({
  publicUrl: text,
  operatorName: orNull(text),
  operatorContact: orNull(text),
  mapboxToken: orNull(text),
  isDemo: boolean,
});

export function readSite(request) {
  const {
    operatorName = null,
    operatorContact = null,
    mapboxToken = null,
    isDemo,
  } = request.server.context.settings;
  return {
    publicUrl: publicOrigin(request),
    operatorName,
    operatorContact,
    mapboxToken,
    isDemo: Boolean(isDemo),
  };
}
