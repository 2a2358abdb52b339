import { COLLECTIONS } from "@ringlet/ideas/catalog";
import { ScrollView, View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { CollectionCard } from "./CollectionCard";

/** One row of collection cards. It scrolls under the page's side padding. */
export function CollectionCarousel() {
  const cellClassName = useIsLargeText() ? "w-64" : "min-w-40";

  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2.5 px-4"
      >
        {COLLECTIONS.map((collection) => (
          <View key={collection.id} className={cellClassName}>
            <CollectionCard collection={collection} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
