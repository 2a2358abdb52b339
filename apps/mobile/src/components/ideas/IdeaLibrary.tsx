import type { Idea } from "@ringlet/ideas/ideaSchema";
import { isCrisisQuery } from "@ringlet/ideas/search/isCrisisQuery";
import { useCallback, useDeferredValue, useState } from "react";
import { Keyboard, View } from "react-native";
import { CrisisSupport } from "./CrisisSupport";
import { IdeaBrowser, type IdeaFilter } from "./IdeaBrowser";
import { SearchField } from "./SearchField";
import { SearchResults } from "./SearchResults";
import { useSearchIndexBuild } from "./useSearchIndexBuild";

/** The body of the Ideas tab and of the picker. `preferredKind` is shown and ranked first. */
export function IdeaLibrary({ preferredKind }: { preferredKind?: Idea["kind"] }) {
  const [searchText, setSearchText] = useState("");
  const [filter, setFilter] = useState<IdeaFilter>(preferredKind ?? "habit");
  // The field shows each keystroke at once, and the results follow in an interruptible render.
  const query = useDeferredValue(searchText.trim());
  const clearSearch = useCallback(() => setSearchText(""), []);
  useSearchIndexBuild();

  function renderContent() {
    if (query === "") return <IdeaBrowser filter={filter} onFilterChange={setFilter} />;
    if (isCrisisQuery(query)) return <CrisisSupport />;
    return <SearchResults query={query} preferredKind={preferredKind} onClear={clearSearch} />;
  }

  return (
    <>
      <SearchField value={searchText} onChange={setSearchText} />
      {/* A list that fits the screen cannot be dragged, so any touch closes the keyboard. */}
      <View className="flex-1" onTouchStart={Keyboard.dismiss}>
        {renderContent()}
      </View>
    </>
  );
}
