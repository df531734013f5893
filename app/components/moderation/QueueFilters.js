import { REPORT_REASONS } from "@tarim-agi/rules/reports";

import Chip from "#/components/ui/Chip";
import SelectField from "#/components/ui/SelectField";
import { FLEX, HStack } from "#/components/ui/Stacks";
import { CONTENT_KINDS } from "#/text/contentKinds";
import { MODERATION, nameOf } from "#/text/moderation";

const WORDS = MODERATION.reports.filters;

const OPTIONS = {
  reason: REPORT_REASONS.map((name) => ({ id: name, name })),
  targetType: Object.entries(CONTENT_KINDS).map(([id, { name }]) => ({ id, name })),
};

/** `value` is `{ reason, targetType, owner }`, where the owner is a party. */
export default function QueueFilters({ value, onChange }) {
  return (
    <>
      <HStack wraps style={{ alignItems: "flex-start" }}>
        {Object.entries(OPTIONS).map(([name, options]) => (
          <SelectField
            key={name}
            label={WORDS[name]}
            placeholder={WORDS.all}
            options={options}
            value={value[name]}
            onChange={(chosen) => onChange({ ...value, [name]: chosen ?? undefined })}
            style={FLEX.field}
          />
        ))}
      </HStack>
      {value.owner && (
        <HStack>
          <Chip
            isTinted
            icon="person-outline"
            endIcon="close"
            label={nameOf(value.owner)}
            onPress={() => onChange({ ...value, owner: undefined })}
          />
        </HStack>
      )}
    </>
  );
}
