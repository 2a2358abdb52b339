import { DAY_MS, type LocalDate } from "@ringlet/domain/dates/localDate";
import { WIN_PROMPTS } from "@ringlet/ideas/winPrompts";
import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useToday } from "../../hooks/storeHooks";
import { ChoiceChip } from "../common/controls/ChoiceChip";
import { DeferredContent } from "../common/layout/DeferredContent";

const PROMPTS_PER_ROW = 6;
const PROMPTS_PER_DAY = 2 * PROMPTS_PER_ROW;
const INITIAL_CHIP_COUNT = 3;

/** Each date continues through `WIN_PROMPTS` from where the previous date stopped. */
function listDailyPrompts(date: LocalDate) {
  const startIndex = ((Date.parse(date) / DAY_MS) * PROMPTS_PER_DAY) % WIN_PROMPTS.length;
  return [...WIN_PROMPTS, ...WIN_PROMPTS].slice(startIndex, startIndex + PROMPTS_PER_DAY);
}

type PromptChipsProps = { onSelect(prompt: string): void };

export const PromptChips = memo(function PromptChips({ onSelect }: PromptChipsProps) {
  const { t } = useTranslation("wins");
  const chips = listDailyPrompts(useToday()).map(({ id, name }) => (
    <ChoiceChip
      key={id}
      type="button"
      icon={Plus}
      label={name}
      accessibilityLabel={t("promptLabel", { name })}
      onPress={() => onSelect(name)}
    />
  ));

  return (
    <View className="-mx-4 -mt-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="px-4">
          <ChipRow chips={chips.slice(0, PROMPTS_PER_ROW)} />
          <ChipRow chips={chips.slice(PROMPTS_PER_ROW)} />
        </View>
      </ScrollView>
    </View>
  );
});

function ChipRow({ chips }: { chips: ReactNode[] }) {
  return (
    <View className="flex-row gap-2">
      {chips.slice(0, INITIAL_CHIP_COUNT)}
      <DeferredContent>{chips.slice(INITIAL_CHIP_COUNT)}</DeferredContent>
    </View>
  );
}
