import { randomUUID } from "node:crypto";

import { applyForBadge, grantBadge, sampleService } from "#server/testing/experts.js";
import { sampleTopic } from "#server/testing/forums.js";
import { hideAs, sampleReport } from "#server/testing/moderation.js";
import { sampleAd } from "#server/testing/samples.js";

/** Begins every word that is the user's own. It folds to itself, so search terms hold it too. */
export const MARK = "zubeyde";
export const PHONE = "5329876543";
export const POINT = { lat: 37.918273, lng: 32.645546 };

const text = (what) => `${MARK}${what} diye başlayan uzunca bir yazı`;

async function publish(user, { neighbour, moderator }, photo) {
  const adBody = async (what) =>
    sampleAd({ title: text(what), description: text(what), photos: [await photo()] });
  const ads = [];
  for (const what of ["acik", "satilan", "silinen", "gizlenen"])
    ads.push(await user.ok.post("/ads", await adBody(what)));
  const [open, sold, deleted, hidden] = ads;

  await neighbour.ok.put(`/me/favourites/${open.id}`);
  for (const ad of [open, deleted])
    await neighbour.ok.post("/reports", sampleReport("ad", ad, { note: text("sikayet") }));
  await user.ok.post(`/ads/${sold.id}/sold`);
  await user.ok.delete(`/ads/${deleted.id}`);
  await moderator.ok.post("/moderation/hidings", {
    targetType: "ad",
    targetId: hidden.id,
    reason: text("gerekce"),
  });
  await user.ok.put(`/me/drafts/${randomUUID()}`, {
    kind: "ad",
    content: { title: text("taslak") },
    photos: [await photo()],
  });
}

async function offerServices(user, { neighbour, moderator }) {
  await user.ok.put("/me", { type: "expert", profession: text("meslek") });
  const service = await user.ok.post(
    "/services",
    sampleService({ title: text("hizmet"), priceNote: text("ucret") }),
  );
  await neighbour.ok.post("/reports", sampleReport("service", service));

  const { id } = await applyForBadge(user, { profession: text("unvan"), note: text("not") });
  await moderator.ok.post(`/moderation/verification-requests/${id}/reject`, { reason: text("ret") });
  await grantBadge(moderator, user);
}

async function discuss(user, { neighbour, moderator }, photo) {
  const topicBody = async (what) =>
    sampleTopic({ title: text(what), body: `<p>${text(what)}</p>`, photos: [await photo()] });
  const answered = await user.ok.post("/topics", await topicBody("soru"));
  const unanswered = await user.ok.post("/topics", await topicBody("yanitsiz"));
  const answer = await neighbour.ok.post("/replies", { topicId: answered.id, body: "Komşunun yanıtı" });
  const theirs = await neighbour.ok.post("/topics", sampleTopic());
  const reply = await user.ok.post("/replies", { topicId: theirs.id, body: text("yanit") });
  await user.ok.post("/replies", { topicId: answered.id, body: text("tesekkur") });

  await neighbour.ok.put(`/topics/${theirs.id}/solution`, { replyId: reply.id });
  await neighbour.ok.post("/reports", sampleReport("topic", answered));
  await neighbour.ok.post("/reports", sampleReport("reply", reply));
  await user.ok.post(
    "/reports",
    sampleReport("reply", answer, { reason: text("neden"), note: text("aciklama") }),
  );
  await hideAs(moderator, "topic", unanswered);
  return { answered, unanswered, answer, theirs, reply };
}

/** Has a new account do all that a user can, with others reacting. Returns its posts and photos. */
export async function leaveFootprint(user, others) {
  const { neighbour, moderator } = others;
  const photos = [];
  const photo = async () => {
    photos.push((await user.ok.upload()).url);
    return photos.at(-1);
  };

  await user.ok.put("/me", {
    type: "farmer",
    displayName: `${MARK}ad Çiftliği`,
    description: text("tanitim"),
    website: `${MARK}site.example`,
    phone: `0${PHONE}`,
    photoUrl: await photo(),
    showExactLocation: true,
    ...POINT,
    pushToken: `${MARK}cihaz`,
  });
  await photo();
  await user.ok.upload(undefined, "document");
  await neighbour.ok.post("/follows", { followeeId: user.id });
  await user.ok.post("/follows", { followeeId: neighbour.id });
  await user.ok.put(`/me/favourites/${(await neighbour.ok.post("/ads", sampleAd())).id}`);
  await user.ok.post("/me/saved-searches", { filters: { q: `${MARK}arama` } });
  await user.ok.put(`/me/blocks/${moderator.id}`);
  await neighbour.ok.get(`/profiles/${user.id}`);
  await user.ok.get(`/profiles/${neighbour.id}`);
  await neighbour.ok.post("/reports", sampleReport("profile", user));

  await publish(user, others, photo);
  await offerServices(user, others);
  return { photos, ...(await discuss(user, others, photo)) };
}
