import MessageCircle from "lucide-react-native/icons/message-circle";
import Sprout from "lucide-react-native/icons/sprout";
import Sun from "lucide-react-native/icons/sun";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCompletionHaptic } from "../../hooks/useCompletionHaptic";

// The hues are those of the app's mark, from its outer ring to its inner ring.
const SAMPLES = [
  { id: "outside", icon: Sun, hue: "amber" },
  { id: "friend", icon: MessageCircle, hue: "rose" },
  { id: "plant", icon: Sprout, hue: "teal" },
] as const;

export type SampleItem = ReturnType<typeof useSampleItems>[number];

/** Returns items for trying a ring. Their state is local and is never saved. */
export function useSampleItems() {
  const { t } = useTranslation("onboarding");
  const playCompletionHaptic = useCompletionHaptic();
  const [isDoneById, setIsDoneById] = useState({ outside: true, friend: false, plant: false });

  return SAMPLES.map((sample) => {
    const isDone = isDoneById[sample.id];
    function toggleDone() {
      if (!isDone) playCompletionHaptic();
      setIsDoneById((previous) => ({ ...previous, [sample.id]: !isDone }));
    }
    return { ...sample, name: t(`samples.${sample.id}`), isDone, toggleDone };
  });
}
