import { View } from "react-native";

// Under 16 px, iOS zooms the page when the control is focused.
const OVERLAY = {
  position: "absolute",
  inset: 0,
  width: "100%",
  opacity: 0,
  fontSize: 16,
  cursor: "pointer",
};

// The picker library renders this same element, but brings all of React Native for Web with it.
export default function ChoiceBox({ label, names, index, onChange, setIsActive, disabled, style, children }) {
  return (
    <View style={style}>
      {children}
      <select
        aria-label={label}
        disabled={disabled}
        value={index}
        onChange={({ target }) => onChange(target.selectedIndex)}
        onFocus={() => setIsActive(true)}
        onBlur={() => setIsActive(false)}
        style={OVERLAY}
      >
        {names.map((name, place) => (
          <option key={name} value={place}>
            {name}
          </option>
        ))}
      </select>
    </View>
  );
}
