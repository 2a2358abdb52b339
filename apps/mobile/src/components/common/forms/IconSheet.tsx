import type { Hue, IconName } from "@ringlet/domain/appearance/appearanceSchema";
import { ICON_NAMES } from "@ringlet/domain/appearance/iconNames";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { ITEM_ICONS } from "../../../theme/itemIcons";
import { SelectionMark } from "../controls/SelectionMark";
import { IconTile } from "../display/IconTile";
import { BottomSheet } from "../overlays/BottomSheet";

type IconSheetProps = {
  selectedIconName: IconName;
  hue: Hue;
  onSelect(iconName: IconName): void;
  onClose(): void;
};

export function IconSheet({ selectedIconName, hue, onSelect, onClose }: IconSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet title={t("appearance.chooseIcon")} onClose={onClose}>
      <View
        role="radiogroup"
        aria-label={t("appearance.icon")}
        className="flex-row flex-wrap justify-center gap-2"
      >
        {ICON_NAMES.map((iconName) => (
          <Pressable
            key={iconName}
            role="radio"
            aria-label={iconName.replaceAll("-", " ")}
            aria-checked={iconName === selectedIconName}
            onPress={() => onSelect(iconName)}
            className="active:opacity-70"
          >
            <IconTile icon={ITEM_ICONS[iconName]} hue={hue} size={50} />
            {iconName === selectedIconName && (
              <View className="absolute -right-2 -bottom-2">
                <SelectionMark isSelected hue={hue} />
              </View>
            )}
          </Pressable>
        ))}
      </View>
    </BottomSheet>
  );
}
