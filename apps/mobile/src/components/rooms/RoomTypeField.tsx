import {
  ROOM_HUE,
  ROOM_ICON_NAMES,
  type RoomType,
  roomTypeSchema,
} from "@ringlet/domain/rooms/roomSchema";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { SelectionMark } from "../common/controls/SelectionMark";
import { AppText } from "../common/display/AppText";
import { IconTile } from "../common/display/IconTile";
import { Field } from "../common/forms/Field";

type RoomTypeFieldProps = { value: RoomType; hint?: string; onChange(type: RoomType): void };

export function RoomTypeField({ value, hint, onChange }: RoomTypeFieldProps) {
  const { t } = useTranslation("rooms");

  return (
    <Field label={t("editor.type")} hint={hint}>
      <View role="radiogroup" aria-label={t("editor.type")} className="-m-1 flex-row flex-wrap">
        {roomTypeSchema.options.map((type) => (
          <RoomTypeTile
            key={type}
            type={type}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </View>
    </Field>
  );
}

type RoomTypeTileProps = { type: RoomType; isSelected: boolean; onPress(): void };

/** A third of the row's width, or a whole row with large text. */
function RoomTypeTile({ type, isSelected, onPress }: RoomTypeTileProps) {
  const { t } = useTranslation("rooms");
  const isLargeText = useIsLargeText();

  return (
    <View className={`p-1 ${isLargeText ? "w-full" : "w-[33.33%]"}`}>
      <Pressable
        role="radio"
        aria-label={t(`types.${type}`)}
        aria-checked={isSelected}
        onPress={onPress}
        className={`grow items-center rounded-card border-2 bg-surface py-2.5 active:opacity-70 ${isLargeText ? "flex-row gap-3 px-3" : "flex-col gap-1.5 px-0.5"} ${isSelected ? "border-accent" : "border-divider"}`}
      >
        <IconTile icon={ITEM_ICONS[ROOM_ICON_NAMES[type]]} hue={ROOM_HUE} size={40} />
        <AppText variant="control" className="shrink text-center">
          {t(`types.${type}`)}
        </AppText>
        {isSelected && (
          <View className="absolute -top-1.5 -right-1.5">
            <SelectionMark isSelected />
          </View>
        )}
      </Pressable>
    </View>
  );
}
