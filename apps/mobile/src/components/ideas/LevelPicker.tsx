import { type IdeaLevel, ideaLevelSchema } from "@ringlet/domain/habits/habitSchema";
import { getIdeaHue } from "@ringlet/ideas/catalog";
import { getHabitLevel } from "@ringlet/ideas/habitLevels";
import type { HabitIdea } from "@ringlet/ideas/ideaSchema";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../hooks/useFormatters";
import { describeHabitLevel } from "../common/ideas/describeIdea";
import { ChoiceRow } from "../common/lists/ChoiceRow";
import { RowGroup } from "../common/lists/RowGroup";

type LevelPickerProps = { idea: HabitIdea; value: IdeaLevel; onChange(level: IdeaLevel): void };

export function LevelPicker({ idea, value, onChange }: LevelPickerProps) {
  const { t } = useTranslation("ideas");
  const formatters = useFormatters();

  return (
    <View role="radiogroup" aria-label={t("habit.level")}>
      <RowGroup>
        {ideaLevelSchema.options.map((level) => {
          const habitLevel = getHabitLevel(idea, level);
          return (
            <ChoiceRow
              key={level}
              type="radio"
              hue={getIdeaHue(idea)}
              title={t("habit.levelTitle", { level: t(`levels.${level}`), name: habitLevel.name })}
              subtitle={describeHabitLevel(habitLevel, formatters)}
              isSelected={level === value}
              onPress={() => onChange(level)}
            />
          );
        })}
      </RowGroup>
    </View>
  );
}
