import { COLLECTIONS } from "@ringlet/ideas/catalog";
import type { Idea } from "@ringlet/ideas/ideaSchema";
import { listCollectionIdeas } from "@ringlet/ideas/relatedIdeas";
import { ScrollView, View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { DeferredContent } from "../common/layout/DeferredContent";
import { CollectionCard } from "./CollectionCard";

const INITIAL_CARD_COUNT = 3;

/** The collections that have an idea of `kind`, in one scrolling row. */
export function CollectionCarousel({ kind }: { kind: Idea["kind"] }) {
  const cellClassName = useIsLargeText() ? "w-64" : "min-w-40";
  const collections = COLLECTIONS.filter((collection) =>
    listCollectionIdeas(collection).some((idea) => idea.kind === kind),
  );
  const cards = collections.map((collection) => (
    <View key={collection.id} className={cellClassName}>
      <CollectionCard collection={collection} />
    </View>
  ));

  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2.5 px-4"
      >
        {cards.slice(0, INITIAL_CARD_COUNT)}
        <DeferredContent>{cards.slice(INITIAL_CARD_COUNT)}</DeferredContent>
      </ScrollView>
    </View>
  );
}
