import type { Idea } from "@ringlet/ideas/ideaSchema";
import { selectIdeaRecommendations } from "@ringlet/store/ideas/ideaSelectors";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { describeRecommendation } from "../common/ideas/describeIdea";
import { SectionHeading } from "../common/layout/SectionHeading";
import { RowGroup } from "../common/lists/RowGroup";
import { IdeaRow } from "./IdeaRow";

export function Recommendations({ kind }: { kind: Idea["kind"] }) {
  const { t } = useTranslation("ideas");
  const recommendations = useAppSelector((state) => selectIdeaRecommendations(state, kind));

  if (recommendations.length === 0) return null;
  return (
    <>
      <SectionHeading title={t("recommendations.title")} />
      <RowGroup>
        {recommendations.map((recommendation) => (
          <IdeaRow
            key={recommendation.idea.id}
            idea={recommendation.idea}
            subtitle={describeRecommendation(recommendation)}
          />
        ))}
      </RowGroup>
    </>
  );
}
