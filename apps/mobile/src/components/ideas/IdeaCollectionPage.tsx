import { COLLECTIONS } from "@ringlet/ideas/catalog";
import { listCollectionIdeas } from "@ringlet/ideas/relatedIdeas";
import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { getCatalogEntry } from "./getCatalogEntry";
import { HeroCard } from "./HeroCard";
import { IdeaListScreen } from "./IdeaListScreen";

export function IdeaCollectionPage({ route }: PageProps<"IdeaCollection">) {
  const { t } = useTranslation("ideas");
  const collection = getCatalogEntry(COLLECTIONS, route.params.collectionId);
  const { name, icon, hue, description } = collection;

  return (
    <IdeaListScreen
      title={t("kinds.collection")}
      hero={<HeroCard icon={icon} hue={hue} title={name} description={description} />}
      ideas={listCollectionIdeas(collection)}
    />
  );
}
