import {
  arrayOf,
  boolean,
  extended,
  integer,
  number,
  orNull,
  record,
  text,
  time,
} from "../platform/http/shapes.js";
import { contactShape, personShape, publicProfileShape } from "../profiles/shapes.js";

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
});

export const followShape = record({ followerId: text, followeeId: text, createdAt: time });

const pinShape = record({
  key: text,
  lat: number,
  lng: number,
  provinceId: integer,
  districtId: orNull(integer),
  count: integer,
  expertCount: integer,
  profile: orNull(personShape),
});

export const pinsShape = record({ level: text, count: integer, pins: arrayOf(pinShape) });
