import Chip from "./Chip";
import Field from "./Field";
import { HStack } from "./Stacks";

/** Chips for `options`, each `{ id, name }`. An array as `value` allows many; anything else, one. */
export default function ChipsField({ options, value, onChange, onBlur: _onBlur, children, ...field }) {
  const allowsMany = Array.isArray(value);
  const isChosen = (id) => (allowsMany ? value.includes(id) : value === id);
  const toggled = (id) => (isChosen(id) ? value.filter((other) => other !== id) : [...value, id]);

  return (
    <Field {...field}>
      <HStack
        wraps
        role={allowsMany ? "group" : "radiogroup"}
        aria-label={field["aria-label"] ?? field.label}
        style={{ rowGap: 0 }}
      >
        {options.map(({ id, name }) => (
          <Chip
            key={id ?? name}
            role={allowsMany ? "checkbox" : "radio"}
            label={name}
            isSelected={isChosen(id)}
            onPress={() => onChange(allowsMany ? toggled(id) : id)}
          />
        ))}
        {children}
      </HStack>
    </Field>
  );
}
