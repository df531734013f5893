import { districtOf } from "@tarim-agi/rules/places";

import { KARATAY, KUMLUCA, place } from "#server/testing/samples.js";

import { button, dialog, heading, link, tab, text } from "./support/controls.js";
import { expect, test } from "./support/fixtures.js";

const IN_KONYA = { latitude: 37.87, longitude: 32.49 };
const NORTH_OF_KONYA = (km) => ({ showExactLocation: true, lat: 37.87 + km / 111.2, lng: 32.49 });

const map = (page) => page.getByRole("region", { name: "Çiftçi ve uzman haritası" });
const pins = (page) => button(map(page), /, (Çiftçi|Uzman)$|kişi$/);
const people = (scope) => scope.locator('a[href^="/profil/"]').filter({ visible: true });
const choice = (page, role, name) => page.getByRole(role, { name });

test("pins lead to a preview, and everyone at a shared point can be reached @wide", async ({
  open,
  world,
}) => {
  const neighbours = await Promise.all(
    Array.from({ length: 22 }, (_, index) =>
      world.farmer({ displayName: `Ova Çiftliği ${index + 1}`, ...KARATAY }),
    ),
  );
  await world.farmer({ displayName: "Çumra Kavun", ...place(42, "Çumra") });
  const expert = await world.expert({
    displayName: "Van Veteriner",
    description: "Sürü sağlığı.",
    ...place(65, "Erciş"),
  });
  await world.member({ displayName: "Sade Üye", ...place(22, "Keşan") });

  const page = await open("/pazar");
  await tab(page, "Keşfet").click();
  await expect(text(page, "© OpenStreetMap katkıda bulunanlar")).toBeVisible();
  await expect(map(page).locator("path")).toHaveCount(81);
  await expect(pins(page)).toHaveCount(2);

  await button(page, "Konya: 23 kişi").click();
  await expect(button(page, "Çumra Kavun, Çiftçi")).toBeVisible();
  await button(page, "Konya / Karatay: 22 kişi").click();
  await button(dialog(page), "Daha fazla göster").click();
  await expect(people(dialog(page))).toHaveCount(neighbours.length);
  await page.keyboard.press("Escape");

  await button(page, "Tüm Türkiye’yi göster").click();
  await button(page, "Van Veteriner, Uzman").press("Enter");
  await expect(text(dialog(page), "Sürü sağlığı.")).toBeVisible();
  await link(dialog(page), "Profili gör").click();
  await expect(page).toHaveURL(`/profil/${expert.id}`);
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page.getByRole("main")).toBeFocused();
});

test("a pin lists only those whom it counts, and offline no filter shows another's pins", async ({
  open,
  world,
}) => {
  const { lat, lng } = districtOf(KARATAY.districtId);
  await Promise.all([world.farmer(), world.farmer()]);
  await world.farmer({ displayName: "Uzak Tarla", showExactLocation: true, lat: lat + 0.9, lng });
  await world.expert({
    displayName: "Komşu Uzman",
    ...place(42, "Meram"),
    showExactLocation: true,
    lat: lat + 0.001,
    lng,
  });
  const page = await open("/kesfet?tur=ciftci", { as: await world.member() });

  await button(page, "Konya / Karatay: 2 kişi").click();
  await expect(people(dialog(page))).toHaveText([/Örnek Çiftlik.*Aynı ilçe/, /Örnek Çiftlik.*Aynı ilçe/]);
  await page.keyboard.press("Escape");

  await page.context().setOffline(true);
  await choice(page, "checkbox", "Uzman").click();
  await expect(text(page, "bağlantı gelince gösterilir")).toBeVisible();
  await expect(pins(page)).toHaveCount(0);
  await page.context().setOffline(false);
  await button(page, "Komşu Uzman, Uzman").click();
  await expect(text(dialog(page), "1 km’den yakın")).toBeVisible();
});

test("the drawing zooms into a tapped province, and follows a drag", async ({ open, world }) => {
  await world.farmer({ displayName: "Kumluca Sera", ...KUMLUCA });
  const page = await open("/kesfet");
  const pin = button(page, "Kumluca Sera, Çiftçi");

  // A drag that starts on a pin moves the map and opens nothing.
  await pin.hover();
  const before = await pin.boundingBox();
  await page.mouse.down();
  await page.mouse.move(before.x + before.width / 2 + 40, before.y + before.height / 2 - 30, { steps: 4 });
  await page.mouse.up();
  await expect.poll(async () => Math.round((await pin.boundingBox()).x - before.x)).toBe(40);
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await button(page, "Tüm Türkiye’yi göster").click();
  await map(page).tap();
  await expect(text(map(page), /^Kayseri$|^Melikgazi$|^Kocasinan$|^Develi$/).first()).toBeVisible();
  await expect(text(page, "Bu bölgede kimse bulunamadı.")).toBeVisible();
  await button(page, "Tüm Türkiye’yi göster").click();
  await expect(pin).toBeVisible();
});

test("near me keeps to its radius, on the map and in the list, and search finds the rest", async ({
  open,
  world,
}) => {
  await world.farmer({ displayName: "Yakın Bahçe", ...NORTH_OF_KONYA(6) });
  await world.expert({ displayName: "Orta Danışman", profession: "Veteriner hekim", ...NORTH_OF_KONYA(20) });
  await world.farmer({ displayName: "Uzak Tarla", ...NORTH_OF_KONYA(45) });
  const far = await world.farmer({ displayName: "İncir Bahçesi", ...KUMLUCA });

  const page = await open("/kesfet", { geolocation: IN_KONYA, permissions: ["geolocation"] });
  await button(page, "Yakınımda").click();
  await expect(button(page, "25 km")).toBeVisible();
  await expect(button(page, "Orta Danışman, Uzman")).toBeVisible();
  await expect(pins(page)).toHaveCount(2);
  await button(page, "25 km").click();
  await choice(page, "radio", "10 km").click();
  await expect(choice(page, "checkbox", "Uzman")).toBeInViewport({ ratio: 1 });
  await expect(pins(page)).toHaveCount(1);

  await button(page, "Liste").click();
  await button(page, "10 km").click();
  await choice(page, "radio", "50 km").click();
  await expect(people(page)).toContainText([/Yakın Bahçe6 km/, /Orta Danışman20 km/, /Uzak Tarla45 km/]);
  expect(page.url()).not.toContain("37.87");
  await choice(page, "checkbox", "Uzman").click();
  await expect(people(page)).toHaveText([/Orta Danışman/]);

  await page.getByRole("searchbox").fill("incir");
  await button(page, "Filtreleri temizle").click();
  await expect(people(page)).toHaveCount(4);
  await page.getByRole("searchbox").fill("konya baytar");
  await expect(people(page)).toHaveText([/Orta Danışman/]);
  await page.getByRole("searchbox").fill("antalya incir");
  await expect(people(page)).toHaveText([/İncir Bahçesi/]);

  await far.ok.post("/me/deletion-request");
  await page.reload();
  await expect(heading(page, "Kimse bulunamadı")).toBeVisible();

  const tooCommon = { code: "invalid", message: "Geçersiz.", fields: { q: "Adın tamamını yazın." } };
  await page.route(/profiles\/pins/, (route) => route.fulfill({ status: 422, json: tooCommon }));
  await page.goto("/kesfet?ara=mehmet");
  await expect(text(page, "Adın tamamını yazın.")).toBeVisible();
  await expect(button(page, "Yeniden dene")).toBeHidden();
});

test("without the device's location, near me measures from the profile's district and says so", async ({
  open,
  world,
}) => {
  await world.farmer({ displayName: "Kumluca Sera", ...KUMLUCA });
  await world.farmer({ displayName: "Ova Çiftliği", ...KARATAY });
  const page = await open("/kesfet?km=25&gorunum=liste", { as: await world.member(KUMLUCA) });

  await expect(text(page, "Uzaklıklar Kumluca merkezinden")).toBeVisible();
  await expect(people(page)).toHaveText([/Kumluca Sera/]);
});

test.describe("with a Mapbox token", () => {
  const part = (claims) => Buffer.from(JSON.stringify(claims)).toString("base64url");
  test.use({ worldOptions: { settings: { MAPBOX_TOKEN: `pk.${part({ u: "ornek" })}.ornek` } } });

  const STYLE = {
    version: 8,
    sources: {
      fields: {
        type: "geojson",
        data: { type: "FeatureCollection", features: [] },
        attribution: "© Örnek Harita",
      },
      // Asked for, in vain, only once the map is enlarged.
      soil: { type: "raster", tiles: ["https://api.mapbox.com/soil/{z}/{x}/{y}.png"], minzoom: 8 },
    },
    layers: [
      { id: "land", type: "background", paint: { "background-color": "#dde8d0" } },
      { id: "fields", type: "fill", source: "fields" },
      { id: "soil", type: "raster", source: "soil" },
    ],
  };

  const TILED_STYLE = { ...STYLE, sources: { fields: { type: "vector", url: "mapbox://ornek.tarlalar" } } };

  /** Serves `mapbox.style`, fails every other request that is not for our server, and notes them all. */
  const standInForMapbox = (world, mapbox) => async (page) => {
    await page.context().route(
      (url) => url.protocol.startsWith("http") && url.origin !== world.url,
      (route) => {
        const { pathname } = new URL(route.request().url());
        mapbox.requests.push(route.request());
        return mapbox.style && pathname.startsWith("/styles/")
          ? route.fulfill({ json: mapbox.style, headers: { "access-control-allow-origin": "*" } })
          : route.abort();
      },
    );
  };

  test("the pins stand on Mapbox's map, and on the drawing while that cannot load", async ({
    open,
    world,
  }) => {
    await world.farmer({ displayName: "Ova Çiftliği", ...KARATAY });
    await world.expert({ displayName: "Çumra Veteriner", ...place(42, "Çumra") });
    const mapbox = { requests: [], style: TILED_STYLE };
    const wasAskedFor = (path) =>
      expect.poll(() => mapbox.requests.some((request) => request.url().includes(path))).toBe(true);
    const page = await open("/kesfet", { prepare: standInForMapbox(world, mapbox) });

    await expect(text(page, "Ayrıntılı harita yüklenemedi.")).toBeVisible();
    await expect(text(page, "© OpenStreetMap katkıda bulunanlar")).toBeVisible();
    await expect(button(page, "Konya: 2 kişi")).toBeVisible();

    mapbox.style = null;
    await page.reload();
    await expect(text(page, "Ayrıntılı harita yüklenemedi.")).toBeVisible();

    mapbox.style = STYLE;
    await button(page, "Yeniden dene").click();
    await expect(map(page).locator("canvas")).toBeVisible();
    await expect(link(page, "Mapbox logosu")).toBeVisible();
    await expect(map(page).locator("canvas")).toHaveAccessibleName("Harita");
    await expect(map(page)).toContainText("© Örnek Harita");
    // Mapbox counts a session once the map has loaded.
    await wasAskedFor("/map-sessions/");
    await button(page, "Konya: 2 kişi").click();
    await button(page, "Çumra Veteriner, Uzman").click();
    await expect(link(dialog(page), "Profili gör")).toBeVisible();
    await page.keyboard.press("Escape");

    // Moving the map by its own means asks for the pins of the new view.
    const asked = page.waitForRequest(/\/profiles\/pins/);
    await map(page).locator("canvas").press("ArrowLeft");
    await asked;
    await wasAskedFor("/soil/");
    await expect(text(page, "Ayrıntılı harita yüklenemedi.")).toBeHidden();

    const sent = mapbox.requests.map(
      (request) => `${new URL(request.url()).host} ${request.headers().referer}`,
    );
    expect(new Set(sent)).toEqual(
      new Set(["api", "events"].map((host) => `${host}.mapbox.com ${world.url}/`)),
    );
  });
});
