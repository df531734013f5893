import accountRoutes from "#/screens/account/routes";
import adRoutes from "#/screens/ads/routes";
import expertRoutes from "#/screens/experts/routes";
import exploreRoutes from "#/screens/explore/routes";
import forumRoutes from "#/screens/forums/routes";
import inboxRoutes from "#/screens/inbox/routes";
import MissingScreen from "#/screens/MissingScreen";
import moderationRoutes from "#/screens/moderation/routes";
import peopleRoutes from "#/screens/people/routes";
import priceRoutes from "#/screens/prices/routes";
import savedSearchRoutes from "#/screens/savedSearches/routes";
import trustRoutes from "#/screens/trust/routes";
import welcomeRoutes from "#/screens/welcome/routes";
import { COMMON } from "#/text/common";

/**
 * Every screen: `{ name, path, title }`, with `needsAccount` if visitors must sign in first (and
 * maybe a `signInReason` of `WELCOME.reasons`), `tab` if it is one, and `component` if it is part of the
 * first load. With `hasDeferredPart` that gets the deferred screen of the same name as its child. Tabs
 * appear in this order.
 */
export const ROUTES = [
  ...adRoutes,
  ...priceRoutes,
  ...savedSearchRoutes,
  ...expertRoutes,
  ...forumRoutes,
  ...exploreRoutes,
  ...accountRoutes,
  ...peopleRoutes,
  ...inboxRoutes,
  ...moderationRoutes,
  ...trustRoutes,
  ...welcomeRoutes,
  { name: "Missing", path: "*", title: COMMON.missing.title, component: MissingScreen },
];

export const TAB_ROUTES = ROUTES.filter((route) => route.tab);
export const STACK_ROUTES = ROUTES.filter((route) => !route.tab);
