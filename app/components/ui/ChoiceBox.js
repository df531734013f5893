import { Picker } from "@react-native-picker/picker";
import { Keyboard, Platform, StyleSheet, View } from "react-native";

import { useColors } from "#/theme/ThemeProvider";

import Touchable from "./Touchable";

/** Opens the system's picker for `names` when its children, a drawn field, are tapped. */
export default function ChoiceBox({
  label,
  names,
  index,
  onChange,
  isActive,
  setIsActive,
  disabled,
  style,
  children,
}) {
  const { text } = useColors();

  const picker = (props) => (
    <Picker
      // Not aria-label: the picker passes on only the props that it knows.
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={index}
      onValueChange={(_value, chosen) => chosen !== index && onChange(chosen)}
      {...props}
    >
      {names.map((name, place) => (
        <Picker.Item key={name} value={place} label={name} />
      ))}
    </Picker>
  );

  // Android's picker lies unseen over the field, takes the tap and opens a dialog.
  if (Platform.OS === "android") {
    return (
      <View style={style}>
        {children}
        {picker({ style: styles.overlay })}
      </View>
    );
  }

  function toggleWheel() {
    Keyboard.dismiss();
    setIsActive(!isActive);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${names[index]}`}
        aria-expanded={isActive}
        disabled={disabled}
        onPress={toggleWheel}
        style={style}
      >
        {children}
      </Touchable>
      {isActive && picker({ itemStyle: { color: text } })}
    </>
  );
}

const styles = StyleSheet.create({ overlay: { position: "absolute", inset: 0, opacity: 0 } });
