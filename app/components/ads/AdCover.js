import { View } from "react-native";

import Photo from "#/components/photos/Photo";
import { themedStyles } from "#/theme/ThemeProvider";

import GoodsPicture from "./GoodsPicture";

/** An ad's first photo, small; without one, the drawing of its product. */
export default function AdCover({ ad: { photos, productId, categoryId }, drawingStyle, style }) {
  const styles = useStyles();
  if (photos?.length > 0) return <Photo url={photos[0]} style={style} />;
  return (
    <View style={[styles.ground, style]}>
      <GoodsPicture productId={productId} categoryId={categoryId} style={[styles.drawing, drawingStyle]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { overflow: "hidden", backgroundColor: colors.tint },
  drawing: { position: "absolute", top: "20%", bottom: "20%", left: "20%", right: "20%" },
}));
