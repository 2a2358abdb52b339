import type { LocalTime } from "@ringlet/domain/dates/localDate";
import { selectIsPermissionDenied } from "@ringlet/store/reminders/reminderSelectors";
import { View } from "react-native";
import { useAppSelector } from "../../../hooks/storeHooks";
import { DateTimeField } from "../forms/DateTimeField";
import type { RowContentProps } from "../lists/ListRow";
import { RowGroup } from "../lists/RowGroup";
import { ReminderSwitch } from "./ReminderSwitch";

type ReminderTimeCardProps = RowContentProps & {
  timeLabel: string;
  /** Null when the reminder is off. */
  time: LocalTime | null;
  defaultTime: LocalTime;
  onChange(time: LocalTime | null): void;
};

/** A reminder's switch and, while it is on, its time. */
export function ReminderTimeCard({
  timeLabel,
  time,
  defaultTime,
  onChange,
  ...content
}: ReminderTimeCardProps) {
  const isPermissionDenied = useAppSelector(selectIsPermissionDenied);
  const isOn = time !== null && !isPermissionDenied;

  return (
    <RowGroup>
      <ReminderSwitch
        {...content}
        isOn={isOn}
        onChange={(isRequestedOn) => onChange(isRequestedOn ? defaultTime : null)}
      />
      {isOn && (
        <View className="px-3.5 py-3">
          <DateTimeField mode="time" label={timeLabel} value={time} onChange={onChange} />
        </View>
      )}
    </RowGroup>
  );
}
