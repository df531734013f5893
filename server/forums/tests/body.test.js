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
      "<p>Başlık</p><p>metin</p><p>1 | 2</p>",
    ],
    [
      "<table><tr><th><p>20-20</p><td>25<tr><td>Üre<br><b>46</b></td>\n<td><div>15</div></td></table>son",
      "<p>20-20 | 25</p><p>Üre <strong>46</strong> | 15</p><p>son</p>",
    ],
    [
      '10<sup>3</sup> P<sub>2</sub>O<SUB><span>5</span></SUB> ha<span style="vertical-align:super">-1</span> 2<sup>n</sup>',
      "<p>10³ P₂O₅ ha⁻¹ 2^n</p>",
    ],
    [
      '<ol start="3"><li>gün</li><li>gün</li><li value="15">günde</li><li></li><li>gün</li></ol>',
      '<ol start="3"><li><p>gün</p></li><li><p>gün</p></li></ol><ol start="15"><li><p>günde</p></li></ol>' +
        '<ol start="17"><li><p>gün</p></li></ol>',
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
  "p b i em strong ul ol li a br div h2 span script style img svg textarea iframe constructor table tr td sup".split(
    " ",
  );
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
        '<ol start="3"><li>',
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
  const allowed = /<\/?(p|br|strong|em|ul|ol|li)>|<a href="https?:\/\/[^"<>]*">|<\/a>|<ol start="\d+">/g;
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

test("a table becomes a line for each row, with its cells apart", () => {
  const cell = fc.stringMatching(/^[\dÜre-]{1,6}$/);
  const markup = fc.constantFrom(
    "<td>$</td>",
    "<th>$",
    '<td class="a">\n<p>$</p>\n</td>',
    "<TD><div><b>$</b></div>",
  );
  const table = fc.array(fc.array(fc.tuple(cell, markup), { minLength: 1 }), { minLength: 1 });
  fc.assert(
    fc.property(table, (rows) => {
      const html = rows.map((row) => `<tr>${row.map(([text, tags]) => tags.replace("$", text)).join("")}`);
      assert.deepEqual(
        blocksToText(htmlToBlocks(`<table>${html.join("")}</table>`)).split("\n"),
        rows.map((row) => row.map(([text]) => text).join(" | ")),
      );
    }),
    { ...RUNS, numRuns: 100 },
  );
});
