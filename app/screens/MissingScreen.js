import { Missing } from "#/components/ui/QueryState";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import TopBar from "#/components/ui/TopBar";

export default function MissingScreen() {
  return (
    <Screen>
      <TopBar />
      <ScrollBody>
        <Missing heading={1} />
      </ScrollBody>
    </Screen>
  );
}
