import { launchAs } from "./support/app";
import { server } from "./support/server";

test("Mapbox gets the host's token, and has its telemetry turned off before it shows a map", async () => {
  const told = [];
  function prepare() {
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
  await app.waitFor(() => app.screen.UNSAFE_getByType(MapView));
  expect(told).toEqual([{ token: "pk.sample" }, { telemetry: false }]);
});
