import type { Idea } from "@ringlet/ideas/ideaSchema";
import { isCrisisQuery } from "@ringlet/ideas/search/isCrisisQuery";
import { useState } from "react";
import { CrisisSupport } from "./CrisisSupport";
import { IdeaBrowser, type IdeaFilter } from "./IdeaBrowser";
import { SearchField } from "./SearchField";
import { SearchResults } from "./SearchResults";

/** The body of the Ideas tab and of the picker. `preferredKind` is shown and ranked first. */
export function IdeaLibrary({ preferredKind }: { preferredKind?: Idea["kind"] }) {
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState<IdeaFilter>(preferredKind ?? "habit");
  const query = searchText.trim();

  function renderContent() {
    if (query === "") return <IdeaBrowser filter={filter} onFilterChange={setFilter} />;
    if (isCrisisQuery(query)) return <CrisisSupport />;
    return (
      <SearchResults
        query={query}
        preferredKind={preferredKind}
        onClear={() => setSearchText("")}
      />
    );
  }

  return (
    <>
      <SearchField value={searchText} onChange={setSearchText} />
      {renderContent()}
    </>
  );
}
