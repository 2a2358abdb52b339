import { type Look, lookSchema } from "@ringlet/domain/appearance/appearanceSchema";
import { selectLook } from "@ringlet/store/settings/settingsSelectors";
import { settingsChanged } from "@ringlet/store/settings/settingsSlice";
import BookOpen from "lucide-react-native/icons/book-open";
import GlassWater from "lucide-react-native/icons/glass-water";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useAppDispatch, useAppSelector } from "../../../hooks/storeHooks";
import { ThemeScope, useTheme } from "../../../theme/ThemeScope";
import { AppText } from "../display/AppText";
import { IconTile } from "../display/IconTile";
import { Card } from "../layout/Card";
import { Grid } from "../layout/Grid";
import { DoneMark } from "../progress/DoneMark";
import { ProgressRing } from "../progress/ProgressRing";
import { SelectionMark } from "./SelectionMark";

/** Sets the look. Each option is drawn in the look that it selects. */
export function LookPicker() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedLook = useAppSelector(selectLook);

  return (
    <View role="radiogroup" aria-label={t("look.title")}>
      <Grid>
        {lookSchema.options.map((look) => (
          <ThemeScope key={look} look={look} className="grow">
            <LookOption
              look={look}
              isSelected={look === selectedLook}
              onPress={() => dispatch(settingsChanged({ look }))}
            />
          </ThemeScope>
        ))}
      </Grid>
    </View>
  );
}

type LookOptionProps = { look: Look; isSelected: boolean; onPress(): void };

function LookOption({ look, isSelected, onPress }: LookOptionProps) {
  const { t } = useTranslation();
  const { hues, ringStrokeWidth } = useTheme();

  return (
    <Pressable
      role="radio"
      aria-label={t(`look.${look}.name`)}
      aria-checked={isSelected}
      onPress={onPress}
      className={`grow rounded-card border-2 bg-background p-3 active:opacity-70 ${isSelected ? "border-accent" : "border-divider"}`}
    >
      <Card className="mb-3 gap-2 p-2.5">
        <View className="flex-row items-center gap-2">
          <IconTile icon={GlassWater} hue="blue" size={32} />
          <View className="h-2 flex-1 rounded-full bg-muted" />
          <ProgressRing
            progress={0.6}
            size={28}
            strokeWidth={ringStrokeWidth}
            color={hues.blue.solid}
            trackColor={hues.blue.tint}
          />
        </View>
        <View className="flex-row items-center gap-2">
          <IconTile icon={BookOpen} hue="violet" size={32} />
          <View className="h-2 flex-1 rounded-full bg-muted" />
          <DoneMark hue="violet" size={28} isAnimated={false} />
        </View>
      </Card>
      <View className="flex-row items-center justify-between">
        <AppText variant="heading">{t(`look.${look}.name`)}</AppText>
        <SelectionMark isSelected={isSelected} />
      </View>
      <AppText variant="caption" tone="textSecondary">
        {t(`look.${look}.description`)}
      </AppText>
    </Pressable>
  );
}
