import { useNavigation } from "@react-navigation/native";
import { i18n } from "@ringlet/i18n/i18n";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import type { CatalogEntry } from "@ringlet/ideas/ideaSchema";
import { memo } from "react";
import { useFormatters } from "../../hooks/useFormatters";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { describeCollection, describeIdea } from "../common/ideas/describeIdea";
import { ListRow } from "../common/lists/ListRow";
import { IdeaRow } from "./IdeaRow";

const t = i18n.getFixedT(null, "ideas");

const TITLE_TEST_ID = "idea-search-result-name";

export const SearchResultRow = memo(function SearchResultRow({ result }: { result: CatalogEntry }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const kindLabel = t(`kinds.${result.kind}`);

  if (result.kind === "collection") {
    return (
      <ListRow
        icon={ITEM_ICONS[result.icon]}
        hue={result.hue}
        title={result.name}
        titleTestId={TITLE_TEST_ID}
        subtitle={joinDetails(kindLabel, describeCollection(result))}
        onPress={() => navigation.navigate("IdeaCollection", { collectionId: result.id })}
      />
    );
  }
  return (
    <IdeaRow
      idea={result}
      titleTestId={TITLE_TEST_ID}
      subtitle={joinDetails(kindLabel, describeIdea(result, formatters))}
    />
  );
});
