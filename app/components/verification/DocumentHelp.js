import { useState } from "react";

import Button from "#/components/ui/Button";
import Fact from "#/components/ui/Fact";
import Sheet from "#/components/ui/Sheet";
import { VERIFICATION } from "#/text/verification";

const { title, ways } = VERIFICATION.help;

/** Tells where an expert gets a document that we accept. */
export default function DocumentHelp() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isSmall
        kind="plain"
        icon="help-circle-outline"
        label={title}
        onPress={() => setIsOpen(true)}
        style={{ alignSelf: "flex-start", marginVertical: -8 }}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {ways.map((way) => (
            <Fact key={way.label} {...way} />
          ))}
        </Sheet>
      )}
    </>
  );
}
