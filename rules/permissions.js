export const PROFILE_TYPES = ["member", "farmer", "expert"];

export const canPublishAds = (profile) => profile?.type === "farmer";
export const canOfferServices = (profile) => profile?.type === "expert";
export const hasBusinessPage = (profile) => canPublishAds(profile) || canOfferServices(profile);
export const isModerator = (profile) => profile?.role === "moderator";

/** The one exception to hiding, for posts, profiles and photos alike: owners and moderators see it all. */
export const seesHidden = (viewer, ownerId) =>
  Boolean(viewer) && (viewer.id === ownerId || isModerator(viewer));
