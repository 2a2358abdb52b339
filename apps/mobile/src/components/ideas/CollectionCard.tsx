import { useNavigation } from "@react-navigation/native";
import type { Collection } from "@ringlet/ideas/ideaSchema";
import { Pressable } from "react-native";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { AppText } from "../common/display/AppText";
import { Icon } from "../common/display/Icon";
import { describeCollection } from "../common/ideas/describeIdea";
import { RingMotifCard } from "./RingMotifCard";

export function CollectionCard({ collection }: { collection: Collection }) {
  const navigation = useNavigation();
  const { id, name, icon, hue } = collection;
  const summary = describeCollection(collection);

  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${summary}`}
      onPress={() => navigation.navigate("IdeaCollection", { collectionId: id })}
      className="grow active:opacity-70"
    >
      <RingMotifCard hue={hue} motifSize={88} className="grow p-3.5">
        <Icon icon={ITEM_ICONS[icon]} hue={hue} size={28} />
        <AppText variant="label" className="mt-6">
          {name}
        </AppText>
        <AppText variant="caption" tone="textSecondary">
          {summary}
        </AppText>
      </RingMotifCard>
    </Pressable>
  );
}
