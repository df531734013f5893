// Every screen that a first visit can do without, under its route's name. They load as one file:
// Metro moves whatever two on-demand files share into one script, which all of them then wait for.
export * from "#/screens/account/deferred";
export * from "#/screens/ads/deferred";
export * from "#/screens/experts/deferred";
export * from "#/screens/explore/deferred";
export * from "#/screens/forums/deferred";
export * from "#/screens/inbox/deferred";
export * from "#/screens/moderation/deferred";
export * from "#/screens/people/deferred";
export * from "#/screens/prices/deferred";
export * from "#/screens/savedSearches/deferred";
export * from "#/screens/trust/deferred";
export * from "#/screens/welcome/deferred";
