import { useNavigation } from "@react-navigation/native";
import type { HabitIdea } from "@ringlet/ideas/ideaSchema";
import { useTranslation } from "react-i18next";
import { openDestination } from "../../navigation/openDestination";
import { Button } from "../common/controls/Button";
import { FirstStepCard } from "../common/ideas/FirstStepCard";
import { ItemRow } from "../common/items/ItemRow";
import { Card } from "../common/layout/Card";
import { SectionHeading } from "../common/layout/SectionHeading";
import { IdeaDetailScreen } from "./IdeaDetailScreen";

/** A habit idea after its editor has saved: the new habit with its ring, and the first step. */
export function AddedHabitScreen({ idea, habitId }: { idea: HabitIdea; habitId: string }) {
  const { t } = useTranslation("ideas");
  const navigation = useNavigation();
  const openToday = () => openDestination(navigation, "today");

  return (
    <IdeaDetailScreen
      idea={idea}
      footer={<Button label={t("habit.openToday")} onPress={openToday} />}
    >
      <SectionHeading title={t("habit.added")} />
      <Card>
        <ItemRow itemId={habitId} />
      </Card>
      <FirstStepCard idea={idea} />
    </IdeaDetailScreen>
  );
}
