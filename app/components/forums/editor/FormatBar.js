import { TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { useState } from "react";
import { Platform } from "react-native";

import Icon from "#/components/ui/Icon";
import { HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import Touchable from "#/components/ui/Touchable";
import { toast } from "#/stores/messages";
import { FORMATTING } from "#/text/forums";
import { themedStyles } from "#/theme/ThemeProvider";

import LinkSheet from "./LinkSheet";

const FACES = {
  bold: { mark: FORMATTING.boldMark, weight: "bold" },
  italic: { mark: FORMATTING.italicMark, style: { fontStyle: "italic", fontFamily: "Georgia" } },
  bulletList: { icon: "list" },
  orderedList: { mark: FORMATTING.orderedListMark, weight: "semibold" },
  link: { icon: "link" },
};

// A browser would move the focus to the button, and so close a phone's keyboard.
const KEEPS_FOCUS = Platform.select({ web: { onMouseDown: (event) => event.preventDefault() } });

function FormatButton({ format, isActive = false, ...button }) {
  const styles = useStyles();
  const { icon, mark, ...text } = FACES[format];
  const tone = isActive ? "primary" : "text";
  return (
    <Touchable
      role="switch"
      aria-label={FORMATTING[format]}
      aria-checked={isActive}
      style={[styles.button, isActive && styles.active]}
      {...button}
    >
      {icon ? (
        <Icon name={icon} tone={tone} />
      ) : (
        <Text
          aria-hidden
          variant="heading"
          weight="regular"
          tone={tone}
          maxFontSizeMultiplier={1.4}
          {...text}
        >
          {mark}
        </Text>
      )}
    </Touchable>
  );
}

/** The buttons for the `controls` of a `RichInput`. */
export default function FormatBar({ controls }) {
  const styles = useStyles();
  const [isLinking, setIsLinking] = useState(false);
  const { active, href, hasSelection, toggle, setLink } = controls ?? {};

  const askForLink = () =>
    href || hasSelection ? setIsLinking(true) : toast(FORMATTING.selectFirst, { isProblem: true });

  return (
    <>
      <HStack gap={2} role="toolbar" aria-label={FORMATTING.toolbar} style={styles.bar} {...KEEPS_FOCUS}>
        {Object.keys(FACES).map((format) => (
          <FormatButton
            key={format}
            format={format}
            disabled={!controls}
            isActive={format === "link" ? Boolean(href) : active?.[format]}
            onPress={format === "link" ? askForLink : () => toggle[format]()}
          />
        ))}
      </HStack>
      {isLinking && <LinkSheet href={href} onChange={setLink} onClose={() => setIsLinking(false)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { padding: 4, borderBottomWidth: 1, borderColor: colors.line },
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
  },
  active: { backgroundColor: colors.tint, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
}));
