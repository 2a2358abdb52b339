import { useNavigation } from "@react-navigation/native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import House from "lucide-react-native/icons/house";
import Repeat from "lucide-react-native/icons/repeat";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";
import { ListRow } from "../lists/ListRow";
import { RowGroup } from "../lists/RowGroup";
import { BottomSheet } from "../overlays/BottomSheet";

const OPTIONS = [
  { key: "habit", routeName: "HabitEditor", icon: Repeat, hue: "blue" },
  { key: "room", routeName: "RoomEditor", icon: House, hue: "teal" },
  { key: "chore", routeName: "ChoreEditor", icon: CalendarCheck, hue: "green" },
  { key: "person", routeName: "PersonEditor", icon: UserRound, hue: "rose" },
] as const;

/** The menu behind the Add buttons of Today and Home. */
export function AddItemSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation("items");
  const navigation = useNavigation();

  function openRoute(routeName: (typeof OPTIONS)[number]["routeName"]) {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <BottomSheet title={t("add.title")} onClose={onClose}>
      <RowGroup>
        {OPTIONS.map(({ key, routeName, icon, hue }) => (
          <ListRow
            key={key}
            icon={icon}
            hue={hue}
            title={t(`add.${key}.title`)}
            subtitle={t(`add.${key}.description`)}
            onPress={() => openRoute(routeName)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
