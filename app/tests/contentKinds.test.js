import { REPORT_TARGETS } from "@tarim-agi/rules/reports";

import { KEYS } from "#/api/keys";
import { CONTENT_KINDS } from "#/text/contentKinds";

import { resetPhone } from "./support/phone";
import { startProcess } from "./support/process";

const namesOf = (screens) => screens.map(({ name }) => name);

let routes;
beforeAll(() => {
  // The screens import native modules.
  resetPhone();
  startProcess();
  routes = require("#/navigation/routes");
});

test.each(REPORT_TARGETS)("the kind %s has its wording, screens and query keys", (name) => {
  const kind = CONTENT_KINDS[name];
  const words = expect.stringMatching(/\S/);
  expect(kind).toMatchObject({
    name: words,
    ownerName: words,
    reportQuestion: words,
    home: { label: words },
  });
  expect(KEYS[kind.queryRoot].all).toEqual([words]);
  expect(namesOf(routes.TAB_ROUTES)).toContain(kind.home.tab);

  const [screen, params] = kind.page({ id: "own-id", topicId: "topic-id" });
  expect(namesOf(routes.STACK_ROUTES)).toContain(screen);
  expect(Object.values(params)).toContain("own-id");
});
