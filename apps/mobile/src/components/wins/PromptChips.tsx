import { DAY_MS, type LocalDate } from "@ringlet/domain/dates/localDate";
import { WIN_PROMPTS } from "@ringlet/ideas/winPrompts";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useToday } from "../../hooks/storeHooks";
import { ChoiceChip } from "../common/controls/ChoiceChip";

const PROMPTS_PER_DAY = 13;

/** Each date continues through `WIN_PROMPTS` from where the previous date stopped. */
function listDailyPrompts(date: LocalDate) {
  const startIndex = ((Date.parse(date) / DAY_MS) * PROMPTS_PER_DAY) % WIN_PROMPTS.length;
  return [...WIN_PROMPTS, ...WIN_PROMPTS].slice(startIndex, startIndex + PROMPTS_PER_DAY);
}

export function PromptChips({ onSelect }: { onSelect(prompt: string): void }) {
  const { t } = useTranslation("wins");
  const prompts = listDailyPrompts(useToday());

  return (
    <View className="-mx-4 -mt-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {prompts.map(({ id, name }) => (
          <ChoiceChip
            key={id}
            type="button"
            icon={Plus}
            label={name}
            accessibilityLabel={t("promptLabel", { name })}
            onPress={() => onSelect(name)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
