import { useNavigation } from "@react-navigation/native";
import { selectGoalIds, selectGoalStatus } from "@ringlet/store/goals/goalSelectors";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../hooks/storeHooks";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { ProgressBar } from "../common/progress/ProgressBar";
import { SectionCard } from "./SectionCard";

/** Summarises the active goal that is due first. */
export function GoalsCard() {
  const { t } = useTranslation("goals");
  const navigation = useNavigation();
  const [firstGoalId] = useAppSelector((state) => selectGoalIds(state, "active"));
  const status = useAppSelector((state) => selectGoalStatus(state, firstGoalId), shallowEqual);
  const reachedCount = useAppSelector((state) => selectGoalIds(state, "reached").length);

  function getSummary() {
    if (!status) return t("card.reached", { count: reachedCount });
    const { goal, nextMilestone } = status;
    return t("nextMilestone", { title: (nextMilestone ?? goal).title });
  }

  return (
    <SectionCard
      section="goals"
      summary={getSummary()}
      tip={t("card.tip")}
      onPress={() => navigation.navigate("Goals")}
    >
      {status && status.milestoneCount > 0 && (
        <ProgressBar progress={status.percent / 100} hue={SECTION_APPEARANCE.goals.hue} />
      )}
    </SectionCard>
  );
}
