import Text from "#/components/ui/Text";

/** One line of "label: value". Without a value it is left out. */
export default function Detail({ label, value }) {
  if (!value) return null;
  return (
    <Text variant="small" selectable>
      <Text variant="small" weight="semibold">{`${label}: `}</Text>
      {value}
    </Text>
  );
}
