import Passages from "#/components/ui/Passages";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import TopBar from "#/components/ui/TopBar";
import { useSite } from "#/hooks/useSite";
import { TERMS } from "#/text/legal";

export default function TermsScreen() {
  return (
    <Screen>
      <TopBar title={TERMS.title} />
      <ScrollBody>
        <Passages passages={TERMS.sections(useSite().data)} />
      </ScrollBody>
    </Screen>
  );
}
