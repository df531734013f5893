import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

const OPTIONS = { mediaTypes: ["images"], quality: 1 };

/** A browser's own file chooser offers the camera, where there is one. */
export const HAS_CAMERA_CHOICE = Platform.OS !== "web";

/** The chosen pictures; null if the camera may not be used. Browsers ignore `limit`. */
export async function pickPictures(source, limit) {
  if (source === "library") {
    const options = {
      ...OPTIONS,
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    };
    return (await ImagePicker.launchImageLibraryAsync(options)).assets ?? [];
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return null;
  return (await ImagePicker.launchCameraAsync(OPTIONS)).assets ?? [];
}

/** Pictures that were taken while Android had ended the app. */
export const recoverPictures = async () => (await ImagePicker.getPendingResultAsync())?.assets ?? [];
