export const GREENHOUSE = 204;

export const sampleTopic = (changes) => ({
  title: "Serada yaprak kıvrılması",
  body: "<p>Domateslerin <strong>üst yaprakları</strong> kıvrılıyor.</p>",
  categoryId: GREENHOUSE,
  ...changes,
});

export const postTopic = (user, changes) => user.ok.post("/topics", sampleTopic(changes));

export const postReply = (user, topic, body = "Havalandırmayı artırın.") =>
  user.ok.post("/replies", { topicId: topic.id, body });

/** The inbox's first page, once every announcement is delivered. */
export async function settledInbox(world, user) {
  await world.runJob("deliver-announcements");
  return user.ok.get("/notifications");
}

/** The payloads of an event that a socket has received. The server's acknowledgement follows all that it sent before. */
export async function receivedEvents(socket, event) {
  await socket.emitWithAck("forum:unwatch", 0);
  return socket.received.filter(([name]) => name === event).map(([, payload]) => payload);
}
