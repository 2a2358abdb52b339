import type { Idea } from "@ringlet/ideas/ideaSchema";
import { searchIdeas } from "@ringlet/ideas/search/searchIdeas";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../common/display/Banner";
import { useAnnouncement } from "../common/display/useAnnouncement";
import { SectionHeading } from "../common/layout/SectionHeading";
import { GroupedList } from "../common/lists/GroupedList";
import { CreateFromQuery } from "./CreateFromQuery";
import { SearchResultRow } from "./SearchResultRow";

type SearchResultsProps = { query: string; preferredKind?: Idea["kind"]; onClear(): void };

export const SearchResults = memo(function SearchResults({
  query,
  preferredKind,
  onClear,
}: SearchResultsProps) {
  const { t } = useTranslation("ideas");
  const results = [
    ...(preferredKind ? searchIdeas(query, [preferredKind]) : []),
    ...searchIdeas(query).filter(({ kind }) => kind !== preferredKind),
  ];
  const summary = t("search.resultCount", { count: results.length });
  useAnnouncement(summary, { shouldInterrupt: true });

  // A new list starts at its top, and renders only its first rows for each keystroke.
  return (
    <GroupedList
      key={query}
      header={
        <>
          <SectionHeading title={summary} />
          {results.length === 0 && (
            <Banner
              message={t("search.emptyHint")}
              action={{ label: t("search.browse"), onPress: onClear }}
            />
          )}
        </>
      }
      initialCellCount={7}
      sections={[{ key: "results", data: results }]}
      getRowKey={(result) => result.id}
      renderRow={(result) => <SearchResultRow result={result} />}
      footer={<CreateFromQuery query={query} preferredKind={preferredKind} />}
    />
  );
});
