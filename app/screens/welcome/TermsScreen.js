import Screen, { ScrollBody } from "../../components/ui/Screen";
import Sections from "../../components/ui/Sections";
import TopBar from "../../components/ui/TopBar";
import { TERMS } from "../../text/legal";

export default function TermsScreen() {
  return (
    <Screen>
      <TopBar title={TERMS.title} />
      <ScrollBody>
        <Sections sections={TERMS.sections} />
      </ScrollBody>
    </Screen>
  );
}
