import { useNavigation } from "@react-navigation/native";
import type { Category, Idea } from "@ringlet/ideas/ideaSchema";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { AppText } from "../common/display/AppText";
import { IconTile } from "../common/display/IconTile";
import { PressableCard } from "../common/layout/Card";

type CategoryCardProps = { category: Category; preferredKind: Idea["kind"] };

export function CategoryCard({ category, preferredKind }: CategoryCardProps) {
  const { t } = useTranslation("ideas");
  const navigation = useNavigation();
  const { id, name, icon, hue, habits, goals } = category;
  const summary = t("counts.ideas", { count: habits.length + goals.length });

  return (
    <PressableCard
      aria-label={`${name}, ${summary}`}
      onPress={() => navigation.navigate("IdeaCategory", { categoryId: id, kind: preferredKind })}
      className="grow flex-row items-center gap-2.5 py-2.5 pr-1 pl-2.5"
    >
      <IconTile icon={ITEM_ICONS[icon]} hue={hue} size={36} />
      <View className="flex-1">
        <AppText variant="control">{name}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {summary}
        </AppText>
      </View>
    </PressableCard>
  );
}
