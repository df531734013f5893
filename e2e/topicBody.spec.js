import { button, fillIn } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";

test("ordinals, pasted tables and powers are published as they were written", async ({ open, world }) => {
  const page = await open("/konu-ac?forum=42", { as: await world.farmer() });
  const editor = page.getByRole("textbox", { name: "Açıklama" });
  const paste = (type, content) =>
    editor.evaluate(
      (element, data) => {
        const clipboardData = new DataTransfer();
        clipboardData.setData(...data);
        element.dispatchEvent(new ClipboardEvent("paste", { clipboardData }));
      },
      [type, content],
    );

  await fillIn(page, { Başlık: "Gübreleme takvimi", Kategori: "Toprak ve Gübreleme" });
  await editor.click();
  await page.keyboard.type("3. gün\n15. günde\n");
  await paste("text/plain", "20. gün\n45. gün");
  await page.keyboard.press("Enter");
  await paste(
    "text/html",
    "<table><tr><td>20-20</td><td>25</td></tr><tr><td>Üre 46</td><td>10<sup>3</sup></td></tr></table>" +
      '<ol start="7"><li>hafta</li></ol>',
  );
  await button(page, "Yayınla").click();

  await expect(page.getByRole("listitem")).toHaveText(["7.hafta"]);
  for (const line of ["3. gün", "15. günde", "20. gün", "45. gün", "20-20 | 25", "Üre 46 | 10³"])
    await expect(page.getByText(line, { exact: true })).toBeVisible();
});
