import { useNavigation } from "@react-navigation/native";
import { MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { getItemAppearance } from "@ringlet/domain/items/itemAppearance";
import { getItemName } from "@ringlet/domain/items/itemSchema";
import type { Activity } from "@ringlet/domain/year/activity";
import { describeDuration } from "@ringlet/i18n/describeDuration";
import { describeDelta } from "@ringlet/i18n/describeTracker";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import { selectRoomOfItem } from "@ringlet/store/rooms/roomSelectors";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { MoodFace } from "../common/display/MoodFace";
import { ListRow } from "../common/lists/ListRow";
import { getTrackerAppearance } from "../common/trackers/getTrackerAppearance";
import { CATEGORY_APPEARANCE } from "./categoryAppearance";

/** A press opens the screen on which the record of `activity` can be edited. */
export function ActivityRow({ activity }: { activity: Activity }) {
  const { t } = useTranslation(["year", "checkIns"]);
  const formatters = useFormatters();
  const { navigate } = useNavigation();
  const { category, record, date, amount } = activity;
  const room = useAppSelector((state) => selectRoomOfItem(state, record.id));

  function getRowProps(): ComponentProps<typeof ListRow> {
    switch (category) {
      case "checkIns":
        return {
          title: t("sections.checkIns"),
          subtitle: t(`checkIns:moods.${record.mood}`),
          trailing: <MoodFace mood={record.mood} size={36} />,
          onPress: () => navigate("CheckIn", { date }),
        };
      case "wins":
        return {
          title: record.text,
          subtitle: t("activity.win"),
          onPress: () => navigate("WinEditor", { winId: record.id }),
        };
      case "goals":
        return {
          title: record.title,
          subtitle: t("activity.goal"),
          onPress: () => navigate("GoalDetail", { itemId: record.id }),
        };
      case "milestones":
        return {
          title: record.title,
          subtitle: t("activity.milestone"),
          onPress: () => navigate("GoalDetail", { itemId: record.goalId }),
        };
      case "focus":
        return {
          title: t("sections.focus"),
          subtitle: describeDuration(amount / MINUTE_MS),
          onPress: () => navigate("FocusSessionEditor", { sessionId: record.id }),
        };
      case "trackers":
        return {
          ...getTrackerAppearance(record.type),
          title: record.name,
          subtitle: describeDelta(record, activity.delta, formatters),
          onPress: () => navigate("TrackerDetail", { trackerId: record.id }),
        };
      default: {
        const { icon, hue } = getItemAppearance(record, room);
        const routeName = record.kind === "habit" ? "HabitDetail" : "IntervalItemDetail";
        return {
          icon: ITEM_ICONS[icon],
          hue,
          title: getItemName(record),
          subtitle: joinDetails(
            room?.name ?? t(`sections.${category}`),
            amount > 1 && t("activity.times", { count: amount }),
          ),
          onPress: () => navigate(routeName, { itemId: record.id }),
        };
      }
    }
  }

  return <ListRow {...CATEGORY_APPEARANCE[category]} {...getRowProps()} />;
}
