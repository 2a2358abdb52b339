import { ROOM_HUE, ROOM_ICON_NAMES } from "@ringlet/domain/rooms/roomSchema";
import { describeSchedule } from "@ringlet/i18n/describeSchedule";
import { getIdeaHue } from "@ringlet/ideas/catalog";
import { ROOM_CHECKLISTS } from "@ringlet/ideas/roomChecklists";
import type { StarterOption } from "@ringlet/ideas/starterPacks";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { ITEM_ICONS } from "../../theme/itemIcons";
import type { RowContentProps } from "../common/lists/ListRow";

/** Returns a function that describes the habit or room that a starter option creates. */
export function useOptionContent(): (option: StarterOption) => RowContentProps {
  const { t } = useTranslation(["onboarding", "rooms"]);
  const formatters = useFormatters();

  return (option) => {
    if (option.kind === "room") {
      return {
        icon: ITEM_ICONS[ROOM_ICON_NAMES[option.id]],
        hue: ROOM_HUE,
        title: t(`rooms:types.${option.id}`),
        subtitle: t("starter.roomTasks", { count: ROOM_CHECKLISTS[option.id].essential.length }),
      };
    }
    return {
      icon: ITEM_ICONS[option.icon],
      hue: getIdeaHue(option),
      title: option.easy.name,
      subtitle: describeSchedule(option.easy, formatters),
    };
  };
}
