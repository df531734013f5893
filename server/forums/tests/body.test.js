import assert from "node:assert/strict";
import { test } from "node:test";

import { MARKUP_LIMITS } from "@tarim-agi/rules/topicBody";
import escapeHtml from "escape-html";
import fc from "fast-check";

import { blocksToHtml, blocksToText } from "#server/forums/blocks.js";
import { htmlToBlocks } from "#server/forums/htmlToBlocks.js";

const RUNS = { seed: 6, numRuns: 500 };

const cleaned = (html) => blocksToHtml(htmlToBlocks(html));

test("what editors and clipboards write keeps its text and its meaning", () => {
  for (const [html, expected] of [
    ["düz  yazı, 3 < 5 & 7 > 2", "<p>düz yazı, 3 &lt; 5 &amp; 7 &gt; 2</p>"],
    [
      "<p>a <b>b <i>c</i></b><br>d</p><p> </p>",
      "<p>a <strong>b </strong><strong><em>c</em></strong><br>d</p>",
    ],
    [
      "<h1>Başlık</h1>metin<table><tr><td>1</td><td>2</td></tr></table>",
      "<p>Başlık</p><p>metin</p><p>1</p><p>2</p>",
    ],
    [
      "<ol>\n<li>a<ul><li>b</li></ul></li><li></li></ol>",
      "<ol><li><p>a</p><ul><li><p>b</p></li></ul></li></ol>",
    ],
    [
      '<a target="_blank" href="HTTPS://a.example/?x=1&amp;y">a</a>',
      '<p><a href="https://a.example/?x=1&amp;y">a</a></p>',
    ],
    ['<a href="java&#10;script:x()">a</a><a href="//b.example">b</a><a href="/me">c</a>', "<p>abc</p>"],
    ['<img src="data:image/png;base64,AA"><style>p{}</style>g\u0306\u202e\0', "<p>ğ</p>"],
    [`${"<span>".repeat(100)}derin`, "<p>derin</p>"],
  ]) {
    assert.equal(cleaned(html), expected);
  }
});

const TAGS =
  "p b i em strong ul ol li a br div h2 span script style img svg textarea iframe constructor".split(" ");
const LINKS = [
  "https://a.example/ç?'",
  "javascript:x()",
  "data:text/html,x",
  "//a.example",
  'http://a.example/"><x',
];

const soup = fc
  .array(
    fc.oneof(
      fc.constantFrom(...TAGS.flatMap((tag) => [`<${tag}>`, `</${tag}>`, `<${tag} onclick="x()">`])),
      fc.constantFrom(...LINKS.map((link) => `<a href="${escapeHtml(link)}">`)),
      fc.constantFrom(
        "<ul><li>",
        " ",
        "\n",
        "<",
        ">",
        "&",
        "&lt;",
        "&nbsp;",
        "&amp;lt;",
        "<!--",
        "-->",
        '"',
        "ğ",
      ),
      fc.string({ unit: "binary", maxLength: 4 }),
    ),
    { maxLength: 60, size: "max" },
  )
  .map((parts) => parts.join(""));

const listDepth = (blocks) =>
  Math.max(0, ...blocks.flatMap(({ items = [] }) => items.map((item) => 1 + listDepth(item.blocks))));

test("any input leaves only the allowed markup, and cleaning it again changes nothing", () => {
  const allowed = /<\/?(p|br|strong|em|ul|ol|li)>|<a href="https?:\/\/[^"<>]*">|<\/a>/g;
  fc.assert(
    fc.property(soup, (html) => {
      const blocks = htmlToBlocks(html);
      const written = blocksToHtml(blocks);
      assert.doesNotMatch(written.replace(allowed, ""), /[<>\0]/);
      assert.ok(listDepth(blocks) <= MARKUP_LIMITS.listDepth);
      assert.deepEqual(htmlToBlocks(written), blocks);
    }),
    RUNS,
  );
});

test("no word is lost, however it is wrapped", () => {
  const wrapper = fc.constantFrom(
    "<p>",
    "</p>",
    "<b>",
    "</b>",
    "<ul>",
    "</ul>",
    "<li>",
    "<div>",
    "<a>",
    "<br>",
    "<u>",
  );
  const word = fc.string({ unit: fc.constantFrom(..."ağıİ<>&\"'$1"), minLength: 1 });
  fc.assert(
    fc.property(fc.array(fc.tuple(wrapper, word), { maxLength: 60, size: "max" }), (pairs) => {
      const html = pairs.map(([tag, text]) => tag + escapeHtml(text)).join("");
      assert.equal(
        blocksToText(htmlToBlocks(html)).replaceAll("\n", ""),
        pairs.map(([, text]) => text).join(""),
      );
    }),
    RUNS,
  );
});
