import { CATEGORIES } from "@ringlet/ideas/catalog";
import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { describeIdeaCounts } from "../common/ideas/describeIdea";
import { getCatalogEntry } from "./getCatalogEntry";
import { HeroCard } from "./HeroCard";
import { IdeaListScreen } from "./IdeaListScreen";

export function IdeaCategoryPage({ route }: PageProps<"IdeaCategory">) {
  const { t } = useTranslation("ideas");
  const category = getCatalogEntry(CATEGORIES, route.params.categoryId);
  const { name, icon, hue, habits, goals } = category;

  return (
    <IdeaListScreen
      title={t("title")}
      hero={
        <HeroCard icon={icon} hue={hue} title={name} description={describeIdeaCounts(category)} />
      }
      ideas={[...habits, ...goals]}
      preferredKind={route.params.kind}
    />
  );
}
