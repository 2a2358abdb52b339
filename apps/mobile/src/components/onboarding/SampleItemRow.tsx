import { ListRow } from "../common/lists/ListRow";
import { CompletionRing } from "../common/progress/CompletionRing";
import type { SampleItem } from "./useSampleItems";

export function SampleItemRow({ item }: { item: SampleItem }) {
  const { name, icon, hue, isDone, toggleDone } = item;

  return (
    <ListRow
      icon={icon}
      hue={hue}
      title={name}
      trailing={
        <CompletionRing
          name={name}
          hue={hue}
          count={isDone ? 1 : 0}
          requiredCount={1}
          onPress={toggleDone}
        />
      }
    />
  );
}
