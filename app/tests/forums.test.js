import { launch, launchAs, runBackgroundTasks } from "./support/app";
import { phone } from "./support/phone";
import { killApp } from "./support/process";
import { server } from "./support/server";

const TOPIC = {
  title: "Serada yaprak kıvrılması",
  body: "<p>Domateslerin <strong>yaprakları</strong> içe kıvrılıyor.</p>",
};

test("a member writes a topic with formatted text", async () => {
  const app = await launchAs(await server.person("member"), { page: "/konu-ac" });
  await app.fillIn({ Başlık: TOPIC.title });
  const editor = await app.labelled("Açıklama");
  const { page, startScript } = editor.props;
  expect(startScript).toContain('"orderedList":{"extendConfig":{"addInputRules":null');
  app.fireEvent(editor, "pasteHtml", "<table><tr><td>Üre 46</td><td>10<sup>3</sup></td></tr></table>");
  expect(page.lastScript).toContain('pasteHTML("<p>Üre 46 | 10<sup>³</sup></p>")');
  app.fireEvent(editor, "typeHtml", TOPIC.body);

  app.fireEvent(editor, "select", { from: 14, to: 24 });
  const dismiss = jest.spyOn(require("react-native").Keyboard, "dismiss");
  await app.tap("Bağlantı");
  await app.waitFor(() => expect(page.isFocused).toBe(false));
  expect(dismiss).toHaveBeenCalled();
  await app.fillIn({ "İnternet adresi": "ornek.example" });
  await app.tap("Kaydet");
  await app.waitFor(() => expect(page.selection).toEqual({ from: 24, to: 24 }));
  expect(page.link).toMatch("https://ornek.example");
  expect(editor.props.startScript).toBe(startScript);

  await app.choose("Kategori", "Seracılık");
  await app.waitFor(() => expect([...phone.storage.values()].join()).toContain("kıvrılıyor"));
  await app.tap("Yayınla");
  await app.see("Konunuz yayında.");
  await app.see("yaprakları");

  const [{ id }] = (await server.call(null, "get", "/topics")).items;
  expect(await server.call(null, "get", `/topics/${id}`)).toMatchObject({ ...TOPIC, categoryId: 204 });
});

test("a notification that the background check shows opens its topic from a cold start", async () => {
  phone.permissions.notifications = "granted";
  const reader = await server.person("member", { interests: [208] });
  const app = await launchAs(reader);
  await app.waitFor(() => expect(phone.backgroundTasks.size).toBe(1));
  killApp();

  const topic = {
    title: "Kışlatmada şerbet verilir mi?",
    body: "<p>Kovanlarım kışa zayıf giriyor, ne önerirsiniz?</p>",
  };
  await server.call(await server.person("farmer"), "post", "/topics", { ...topic, categoryId: 208 });
  await app.waitFor(async () =>
    expect((await server.call(reader, "get", "/notifications")).unreadCount).toBe(1),
  );
  await runBackgroundTasks();
  expect(phone.tray).toHaveLength(1);

  [phone.tappedNotification] = phone.tray;
  const opened = await launch();
  await opened.see(/Kovanlarım kışa zayıf giriyor/);
  await opened.waitFor(async () =>
    expect((await server.call(reader, "get", "/notifications")).unreadCount).toBe(0),
  );
});
