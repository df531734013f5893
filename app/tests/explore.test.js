import { launchAs } from "./support/app";
import { server } from "./support/server";

const styleNaming = (field) => ({
  layers: [{ layout: { "text-field": ["coalesce", ["get", field], ["get", "name"]] } }],
});

test("Mapbox gets the host's token and local place names, has its telemetry off, and outlives a failed tile", async () => {
  const told = [];
  function prepare() {
    jest.spyOn(require("axios"), "get").mockResolvedValue({ data: styleNaming("name_en") });
    require("@rnmapbox/maps/setup-jest");
    const { RNMBXModule } = require("react-native").NativeModules;
    // Both platforms have this event, and the library's stand-in lacks it.
    RNMBXModule.EventTypes.MapLoadingError = "maploadingerror";
    Object.assign(RNMBXModule, {
      setAccessToken: async (token) => told.push({ token }),
      setTelemetryEnabled: (telemetry) => told.push({ telemetry }),
    });
  }
  const app = await launchAs(await server.person("farmer"), { page: "/kesfet", prepare });
  // Now, so that no wait includes Babel's work.
  const { MapView } = require("@rnmapbox/maps");

  const frame = await app.waitFor(() => app.screen.UNSAFE_getByProps({ role: "region" }));
  app.fireEvent(frame, "layout", { nativeEvent: { layout: { width: 360, height: 500 } } });
  const map = await app.waitFor(() => app.screen.UNSAFE_getByType(MapView));
  expect(JSON.parse(map.props.styleJSON)).toEqual(styleNaming("name"));
  expect(told).toEqual([{ token: "pk.sample" }, { telemetry: false }]);

  app.fireEvent(map, "didFinishLoadingMap");
  app.fireEvent(map, "mapLoadingError");
  expect(app.screen.UNSAFE_queryByType(MapView)).not.toBeNull();
});
