import Passages from "#/components/ui/Passages";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import TopBar from "#/components/ui/TopBar";
import { TERMS } from "#/text/legal";

export default function TermsScreen() {
  return (
    <Screen>
      <TopBar title={TERMS.title} />
      <ScrollBody>
        <Passages passages={TERMS.sections} />
      </ScrollBody>
    </Screen>
  );
}
