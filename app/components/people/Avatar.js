import { initialsOf } from "@tarim-agi/rules/initials";
import { View } from "react-native";

import Photo from "#/components/photos/Photo";
import Icon from "#/components/ui/Icon";
import Text from "#/components/ui/Text";
import { themedStyles } from "#/theme/ThemeProvider";

/** A person's photo, or their initials; a figure for nobody. `uri` shows a photo that is not uploaded yet. */
export default function Avatar({ person, uri, size = 48, isOnHeader }) {
  const styles = useStyles();
  const disc = { width: size, height: size, borderRadius: size / 2 };
  const tone = isOnHeader ? "onHeaderDisc" : "primary";
  if (uri || person?.photoUrl) return <Photo url={person?.photoUrl} uri={uri} style={disc} />;

  return (
    <View aria-hidden style={[styles.disc, isOnHeader && styles.onHeader, disc]}>
      {person?.displayName ? (
        <Text
          weight="bold"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
        >
          {initialsOf(person.displayName)}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} tone={tone} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: { alignItems: "center", justifyContent: "center", backgroundColor: colors.tint },
  onHeader: { backgroundColor: colors.headerDisc },
}));
