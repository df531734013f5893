import Chip from "#/components/ui/Chip";
import { SERVICES } from "#/text/services";

/** Opens the choices of the filter called `name`, and shows the one that is set. `unset` is read aloud for none. */
export default function FilterChip({ name, chosen, unset, onPress }) {
  return (
    <Chip
      label={chosen ?? name}
      aria-label={SERVICES.chosen(name, chosen ?? unset)}
      endIcon="chevron-down"
      isSelected={Boolean(chosen)}
      onPress={onPress}
    />
  );
}
