import { CATEGORIES } from "@ringlet/ideas/catalog";
import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { describeIdeaCounts } from "../common/ideas/describeIdea";
import { getCatalogEntry } from "./getCatalogEntry";
import { HeroCard } from "./HeroCard";
import { IdeaListScreen } from "./IdeaListScreen";

export function IdeaCategoryPage({ route }: PageProps<"IdeaCategory">) {
  const { t } = useTranslation("ideas");
  const { name, icon, hue, habits, goals } = getCatalogEntry(CATEGORIES, route.params.categoryId);
  const ideas = [...habits, ...goals];

  return (
    <IdeaListScreen
      title={t("title")}
      hero={<HeroCard icon={icon} hue={hue} title={name} description={describeIdeaCounts(ideas)} />}
      ideas={ideas}
      preferredKind={route.params.kind}
    />
  );
}
