import { useState } from "react";

import Button from "#/components/ui/Button";
import Passages from "#/components/ui/Passages";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import { ABOUT } from "#/text/legal";

export default function AboutScreen() {
  const [showsLicence, setShowsLicence] = useState(false);
  return (
    <Screen>
      <TopBar title={ABOUT.title} />
      <ScrollBody>
        <Passages passages={ABOUT.sections} />
        <Button
          isSmall
          kind="neutral"
          label={ABOUT.licence.show}
          aria-expanded={showsLicence}
          onPress={() => setShowsLicence(!showsLicence)}
        />
        {showsLicence && (
          <Text variant="caption" tone="muted" lang="en">
            {ABOUT.licence.text}
          </Text>
        )}
      </ScrollBody>
    </Screen>
  );
}
