import CalendarDays from "lucide-react-native/icons/calendar-days";
import { View } from "react-native";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** The description of the schedule that an editor's fields currently define. */
export function ScheduleText({ text }: { text: string }) {
  return (
    <View className="flex-row items-center gap-3 rounded-field bg-muted px-4 py-3">
      <Icon icon={CalendarDays} tone="accentText" />
      <AppText variant="control" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
