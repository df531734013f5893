import { randomUUID } from "node:crypto";

import { cancelDeletion, requestDeletion } from "#server/personalData/deletionRequests.js";
import { applyForBadge, grantBadge, sampleRequest, sampleService } from "#server/testing/experts.js";
import { sampleTopic } from "#server/testing/forums.js";
import { hideAs, REASON, sampleReport } from "#server/testing/moderation.js";
import { PASSWORD, sampleAd, samplePhoto } from "#server/testing/samples.js";
import { fileBody } from "#server/testing/spreadsheets.js";
import { uploadAt } from "#server/uploads/addresses.js";
import { cancelPendingRequest } from "#server/verification/actions.js";

// Each sets the stage for one row of the access table, and returns `{ id, query, body, tidyUp }`.
// `id` fills the route's parameters that `params` lacks, and `body` may be a function of the caller.

const posted = async (owner, path, body) => ({ id: (await owner.ok.post(path, body)).id, body });

const ad = ({ farmer }) => posted(farmer, "/ads", sampleAd());
const service = ({ expert }) => posted(expert, "/services", sampleService());
const topic = ({ member }) => posted(member, "/topics", sampleTopic());
const reply = async (cast) =>
  posted(cast.member, "/replies", { topicId: (await topic(cast)).id, body: "Bizde de oldu." });

const hidden = (type, create) => async (cast) => {
  const item = await create(cast);
  await hideAs(cast.moderator, type, item);
  return item;
};

async function stranger({ world }) {
  const { id } = await world.farmer();
  return { id, body: { followeeId: id, ...REASON } };
}

// A new ad for each caller, since a third report would hide it from the rest.
const complaint = (cast) => ({ body: async () => sampleReport("ad", await ad(cast)) });

export const REQUESTS = {
  ad,
  prices: async (cast) => ({ body: { prices: [{ id: (await ad(cast)).id, price: 12 }] } }),
  service,
  topic,
  reply,
  stranger,
  complaint,
  hiddenAd: hidden("ad", ad),
  hiddenService: hidden("service", service),
  hiddenTopic: hidden("topic", topic),
  hiddenReply: hidden("reply", reply),

  search: () => ({ body: { filters: { q: "patates" } } }),
  product: () => ({ id: "patates" }),
  webPage: () => ({ id: "hesap" }),
  forum: () => ({ id: 201 }),
  sitemapFile: () => ({ id: "sayfalar" }),
  suspendedProfile: ({ suspended }) => ({ id: suspended.id }),
  profileChange: () => ({ body: { description: "Yeni tanıtım yazısı." } }),
  passwords: () => ({ body: { currentPassword: PASSWORD, password: PASSWORD } }),
  draft: () => ({ id: randomUUID(), body: { kind: "topic", content: { title: "Yarım" } } }),
  thread: async (cast) => ({ query: `?topic=${(await topic(cast)).id}` }),
  solution: async (cast) => ({ ...(await topic(cast)), body: { replyId: null } }),
  photo: async ({ farmer }) => ({ id: (await farmer.ok.upload()).url.split("/").at(-1) }),
  document: async ({ expert }) => ({
    ...uploadAt((await expert.ok.upload(undefined, "document")).url),
    params: { page: 1 },
  }),
  report: async (cast) => posted(cast.member, "/reports", await complaint(cast).body()),

  signUp: () => ({
    body: () => ({ login: `${randomUUID()}@ornek.example`, password: PASSWORD, acceptTerms: true }),
  }),
  signIn: ({ member }) => ({ body: ({ login = member.login }) => ({ login, password: PASSWORD }) }),
  sameLogin: () => ({ body: ({ login }) => ({ login, password: PASSWORD }) }),
  revocation: () => ({ body: { tokenHash: "0".repeat(64) } }),
  strangeCode: () => ({ body: { recoveryCode: "0000-0000-0000-0000-0000" } }),
  recovery: ({ world }) => ({
    async body() {
      const { login, recoveryCode } = await world.signUp();
      return { login, recoveryCode, password: PASSWORD };
    },
  }),

  changeOfStanding: ({ world, leaving }) => ({
    tidyUp: (caller) =>
      (caller === leaving ? requestDeletion : cancelDeletion)(world.context, caller, { early: false }),
  }),

  spreadsheet: () => ({ body: fileBody("Başlık;Fiyat\nSalkım domates;18,50") }),
  async upload() {
    const body = new FormData();
    body.set("file", new Blob([await samplePhoto()]), "photo.jpg");
    return { body };
  },

  application: ({ world, expert, otherExpert }) => ({
    body: (caller) => sampleRequest(caller === otherExpert ? otherExpert : expert),
    tidyUp: (caller) => cancelPendingRequest(world.context, caller.id),
  }),
  pendingRequest: ({ expert }) => applyForBadge(expert),
  strangersRequest: async ({ world }) => ({
    id: (await applyForBadge(await world.expert())).id,
    body: REASON,
  }),

  async badge({ world, moderator }) {
    const expert = await world.expert();
    await grantBadge(moderator, expert);
    return { id: expert.id, body: REASON };
  },

  reports: async (cast) => ({ body: { decision: "dismiss", ids: [(await REQUESTS.report(cast)).id] } }),
  moderatedAd: async (cast) => ({ ...(await ad(cast)), params: { targetType: "ad" } }),
  correction: async (cast) => ({ body: { targetType: "ad", targetId: (await ad(cast)).id, categoryId: 12 } }),

  async hiding(cast) {
    await hidden("ad", ad)(cast);
    return (await cast.moderator.ok.get("/moderation/hidings")).items[0];
  },

  async suspension(cast) {
    const { id } = await stranger(cast);
    await cast.moderator.ok.post(`/moderation/profiles/${id}/suspend`, REASON);
    return { id };
  },

  async deletionRequest({ world }) {
    const user = await world.member();
    await user.ok.post("/me/deletion-request", { early: true });
    return { id: user.id };
  },
};
