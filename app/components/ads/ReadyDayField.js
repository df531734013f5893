import { AD_WORDING } from "@tarim-agi/rules/adWording";
import { dayAt, daysInMonth, MONTH_NAMES, partsOfDay, toDay } from "@tarim-agi/rules/days";

import SelectField from "#/components/ui/SelectField";
import { FLEX, HStack } from "#/components/ui/Stacks";
import { AD_EDITOR } from "#/text/adEditor";

const MONTHS_AHEAD = 12;

/** A day within the coming year, as its month and then its date. A day that has come is no day. */
export default function ReadyDayField({ value, onChange, error, pointedOut }) {
  const today = dayAt(Date.now());
  const [thisYear, thisMonth] = partsOfDay(today);
  const [year, month, date] = value > today ? partsOfDay(value) : [];

  const daysToCome = (firstDay) => {
    const [ofYear, ofMonth] = partsOfDay(firstDay);
    const length = daysInMonth(ofYear, ofMonth);
    return Array.from({ length }, (_, index) => toDay(ofYear, ofMonth, index + 1)).filter(
      (day) => day > today,
    );
  };
  const chosenMonth = year ? toDay(year, month, 1) : null;
  const coming = Array.from({ length: MONTHS_AHEAD }, (_, index) => toDay(thisYear, thisMonth + index, 1));
  const months = [...new Set([...coming, chosenMonth ?? coming[0]])].filter(
    (first) => daysToCome(first).length > 0,
  );
  const monthName = (first) => `${MONTH_NAMES[partsOfDay(first)[1] - 1]} ${partsOfDay(first)[0]}`;

  return (
    <HStack style={{ alignItems: "flex-start" }}>
      <SelectField
        label={AD_WORDING.readyOn.label}
        placeholder={AD_EDITOR.day.now}
        options={months.map((id) => ({ id, name: monthName(id) }))}
        value={chosenMonth}
        onChange={(first) => onChange(first && daysToCome(first)[0])}
        {...{ error, pointedOut }}
        style={{ flex: 2 }}
      />
      {date && (
        <SelectField
          label={AD_EDITOR.day.day}
          options={daysToCome(chosenMonth).map((id) => ({ id, name: String(partsOfDay(id)[2]) }))}
          value={value}
          onChange={onChange}
          style={FLEX.share}
        />
      )}
    </HStack>
  );
}
