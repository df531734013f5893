import { boolean, extended, integer, record, text, time } from "#server/platform/http/shapes.js";
import { contactShape, publicProfileShape } from "#server/profiles/shapes.js";

export const profilePageShape = extended(contactShape, {
  ...publicProfileShape.properties,
  isFollowed: boolean,
  isBlocked: boolean,
  followerCount: integer,
  followingCount: integer,
  adCount: integer,
  serviceCount: integer,
  postCount: integer,
  topicCount: integer,
  replyCount: integer,
  solutionCount: integer,
});

export const followShape = record({ followerId: text, followeeId: text, createdAt: time });
