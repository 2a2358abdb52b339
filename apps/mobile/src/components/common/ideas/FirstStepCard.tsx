import type { HabitIdea } from "@ringlet/ideas/ideaSchema";
import Sprout from "lucide-react-native/icons/sprout";
import { useTranslation } from "react-i18next";
import { Card } from "../layout/Card";
import { ListRow } from "../lists/ListRow";

export function FirstStepCard({ idea }: { idea: HabitIdea }) {
  const { t } = useTranslation("ideas");

  return (
    <Card>
      <ListRow icon={Sprout} hue="green" title={t("habit.firstStep")} subtitle={idea.firstStep} />
    </Card>
  );
}
