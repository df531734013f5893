// The real server on an empty in-memory database. Its native modules and ES modules need a process of their own.
import { createClient } from "../../../server/testing/client.js";
import { samplePdf } from "../../../server/testing/pdfs.js";
import { PASSWORD, sampleAd, samplePhoto } from "../../../server/testing/samples.js";
import { openWorld } from "../../../server/testing/world.js";

const world = await openWorld({ settings: { MAPBOX_TOKEN: "pk.sample" } });
const clientOf = (user) => createClient(world.url, user?.token);

const COMMANDS = {
  async person(type, profile) {
    const { id, login, token } = await world[type](profile);
    return { id, login, token, password: PASSWORD };
  },
  call: (user, method, ...request) => clientOf(user).ok[method](...request),
  status: async (user, path) => (await clientOf(user).get(path)).status,
  async publishAd(user, changes) {
    const { url } = await clientOf(user).ok.upload();
    return clientOf(user).ok.post("/ads", sampleAd({ photos: [url], ...changes }));
  },
  pdf: (pages) => [...samplePdf({ pages })],
  photo: async () => [...(await samplePhoto())],
};

process.on("message", async ({ name, inputs }) => {
  try {
    process.send({ answer: await COMMANDS[name](...inputs) });
  } catch ({ message }) {
    process.send({ failure: message });
  }
});
process.on("disconnect", () => world.close());
process.send({ url: world.url });
