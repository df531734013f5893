import { endsNextDay, TIMES, WEEKDAYS } from "@tarim-agi/rules/hours";
import { dayName } from "@tarim-agi/rules/hoursWording";
import { GAP, RADIUS, TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { MOST_PERIODS } from "@tarim-agi/rules/schemas/hours";
import { useState } from "react";

import Button from "#/components/ui/Button";
import Field from "#/components/ui/Field";
import Panel from "#/components/ui/Panel";
import SelectField from "#/components/ui/SelectField";
import { FLEX, HStack, VStack } from "#/components/ui/Stacks";
import SwitchRow from "#/components/ui/SwitchRow";
import Text from "#/components/ui/Text";
import Touchable from "#/components/ui/Touchable";
import { HOURS as TEXT } from "#/text/services";
import { themedStyles } from "#/theme/ThemeProvider";

const TIME_OPTIONS = TIMES.map((time) => ({ id: time, name: time }));
const WORKING_WEEK = { days: [1, 2, 3, 4, 5], opens: "08:30", closes: "18:00" };

/** What another period most likely is: a short day on the first day that has none. */
function nextPeriod(periods) {
  const freeDays = WEEKDAYS.filter((day) => !periods.some(({ days }) => days.includes(day)));
  return { days: freeDays.slice(0, 1), opens: "09:00", closes: "13:00" };
}

function DayToggles({ value, onChange }) {
  const styles = useStyles();
  return (
    <HStack wraps gap={6}>
      {WEEKDAYS.map((day) => {
        const isChosen = value.includes(day);
        const toggled = WEEKDAYS.filter((other) => (other === day ? !isChosen : value.includes(other)));
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={dayName(day)}
            onPress={() => onChange(toggled)}
            style={[styles.day, isChosen && styles.chosenDay]}
          >
            <Text variant="small" weight="semibold" tone={isChosen ? "onPrimary" : "text"}>
              {TEXT.shortDays[day - 1]}
            </Text>
          </Touchable>
        );
      })}
    </HStack>
  );
}

function Period({ period, number, onChange, onRemove }) {
  const timeField = (name) => (
    <SelectField
      label={TEXT[name]}
      options={TIME_OPTIONS}
      value={period[name]}
      onChange={(time) => time && onChange({ ...period, [name]: time })}
      style={FLEX.field}
    />
  );

  return (
    <Panel role="group" aria-label={TEXT.period(number)}>
      <DayToggles value={period.days} onChange={(days) => onChange({ ...period, days })} />
      <HStack wraps gap={GAP} style={{ alignItems: "flex-start" }}>
        {timeField("opens")}
        {timeField("closes")}
      </HStack>
      {endsNextDay(period) && period.closes !== TIMES[0] && (
        <Text variant="small" tone="warning">
          {TEXT.overnight(period)}
        </Text>
      )}
      {onRemove && (
        <Button isSmall kind="neutral" icon="trash-outline" label={TEXT.remove} onPress={onRemove} />
      )}
    </Panel>
  );
}

function WeeklyHours({ value, onChange, error, pointedOut }) {
  // What the switch put away, so that a slip of the finger loses nothing.
  const [putAway, setPutAway] = useState([WORKING_WEEK]);
  const replace = (index, periods) =>
    onChange(value.flatMap((other, at) => (at === index ? periods : other)));

  function toggle() {
    if (value) setPutAway(value);
    onChange(value ? null : putAway);
  }

  return (
    <Field error={error} pointedOut={pointedOut}>
      <SwitchRow icon="time-outline" {...TEXT.weekly} isOn={Boolean(value)} onPress={toggle} />
      {value && (
        <VStack>
          {value.map((period, index) => (
            <Period
              key={index}
              period={period}
              number={index + 1}
              onChange={(changed) => replace(index, [changed])}
              onRemove={value.length > 1 && (() => replace(index, []))}
            />
          ))}
          {value.length < MOST_PERIODS && (
            <Button
              isSmall
              kind="soft"
              icon="add"
              label={TEXT.add}
              onPress={() => onChange([...value, nextPeriod(value)])}
            />
          )}
        </VStack>
      )}
    </Field>
  );
}

/** The `onCall` and `hours` of a `useProfileForm`. */
export default function HoursFields({ form: { field } }) {
  const onCall = field("onCall");
  return (
    <VStack gap={0}>
      <SwitchRow
        icon="medkit-outline"
        {...TEXT.onCall}
        isOn={Boolean(onCall.value)}
        onPress={() => onCall.onChange(!onCall.value)}
      />
      <WeeklyHours {...field("hours")} />
    </VStack>
  );
}

const useStyles = themedStyles((colors) => ({
  day: {
    minWidth: TOUCH_TARGET + 10,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: RADIUS.card,
    backgroundColor: colors.well,
  },
  chosenDay: { backgroundColor: colors.primary },
}));
