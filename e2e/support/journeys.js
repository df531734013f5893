import { randomUUID } from "node:crypto";

import { PASSWORD, sampleAd } from "#server/testing/samples.js";

import { button, fillIn } from "./controls.js";

export async function signIn(page, { login }, password = PASSWORD) {
  await page.getByRole("tab", { name: "Giriş yap" }).click();
  await fillIn(page, { "Telefon veya e-posta": login, Şifre: password });
  await button(page, "Giriş yap").click();
}

export const PRODUCT = {
  Başlık: "Salkım domates",
  Kategori: "Sebze",
  Açıklama: "Günlük hasat, kasalı teslim edilir.",
};

/** From the editor's first step, filled in, to its preview. */
export async function continueToPreview(page, priceStep = { Fiyat: "18,5" }) {
  await button(page, "Devam").click();
  await fillIn(page, priceStep);
  await button(page, "Devam").click();
}

/** The cards of the ads in view. */
export const adCards = (page) => page.getByRole("main").locator('a[href^="/ilan/"]');

/** The next request to this address reaches the server, and its response never arrives. */
export const loseResponse = (page, url) =>
  page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

/** Publishes one ad for each set of changes to the sample, in turn. */
export async function publish(farmer, ...ads) {
  const published = [];
  for (const ad of ads) published.push(await farmer.ok.post("/ads", sampleAd(ad)));
  return published;
}

export const saveDraft = (user, kind, content, id = randomUUID()) =>
  user.ok.put(`/me/drafts/${id}`, { kind, content });
