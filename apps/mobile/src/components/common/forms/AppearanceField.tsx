import { type Hue, hueSchema, type IconName } from "@ringlet/domain/appearance/appearanceSchema";
import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import { memo, useState } from "react";
import { type Control, type FieldPath, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";
import { ITEM_ICONS } from "../../../theme/itemIcons";
import { useTheme } from "../../../theme/ThemeScope";
import { Icon } from "../display/Icon";
import { IconTile } from "../display/IconTile";
import { Field } from "./Field";
import { IconSheet } from "./IconSheet";

type Appearance = { icon: IconName; hue: Hue };

function AppearanceField<Values extends Appearance, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation();
  const { hues } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field: iconField } = useController({ control, name: "icon" as FieldPath<Values> });
  const { field: hueField } = useController({ control, name: "hue" as FieldPath<Values> });
  const iconName = iconField.value as IconName;
  const selectedHue = hueField.value as Hue;

  function handleOpenSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function handleSelectIcon(nextIconName: IconName) {
    iconField.onChange(nextIconName);
    setIsSheetOpen(false);
  }

  return (
    <Field label={t("appearance.label")}>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Pressable
          role="button"
          aria-label={t("appearance.chooseIcon")}
          onPress={handleOpenSheet}
          className="active:opacity-70"
        >
          <IconTile icon={ITEM_ICONS[iconName]} hue={selectedHue} size={56} />
          <View className="absolute -right-1 -bottom-1 h-6 w-6 items-center justify-center rounded-full border border-divider bg-surface">
            <Icon icon={Pencil} size={12} />
          </View>
        </Pressable>
        <View role="radiogroup" aria-label={t("appearance.hue")} className="flex-row">
          {hueSchema.options.map((hue) => (
            <Pressable
              key={hue}
              role="radio"
              aria-label={t(`appearance.hues.${hue}`)}
              aria-checked={hue === selectedHue}
              onPress={() => hueField.onChange(hue)}
              className="h-12 w-12 items-center justify-center active:opacity-70"
            >
              <View
                className="h-9 w-9 items-center justify-center rounded-full"
                style={{ backgroundColor: hues[hue].solid }}
              >
                {hue === selectedHue && <Icon icon={Check} tone="surface" strokeWidth={3} />}
              </View>
            </Pressable>
          ))}
        </View>
      </View>
      {isSheetOpen && (
        <IconSheet
          selectedIconName={iconName}
          hue={selectedHue}
          onSelect={handleSelectIcon}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

/** Edits the `icon` and `hue` fields of a form. */
export const FormAppearanceField = memo(AppearanceField) as typeof AppearanceField;
