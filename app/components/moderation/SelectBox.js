import IconButton from "#/components/ui/IconButton";

/** Selects an item of the queue. */
export default function SelectBox({ isSelected, ...props }) {
  return (
    <IconButton
      kind="bare"
      role="checkbox"
      aria-checked={isSelected}
      icon={isSelected ? "checkbox" : "square-outline"}
      tone={isSelected ? "primary" : "muted"}
      {...props}
    />
  );
}
