import type { Idea } from "@ringlet/ideas/ideaSchema";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../common/layout/Screen";
import { SectionHeading } from "../common/layout/SectionHeading";
import { StackHeader } from "../common/layout/StackHeader";
import { GroupedList } from "../common/lists/GroupedList";
import { IdeaRow } from "./IdeaRow";
import { listIdeaKinds } from "./listIdeaKinds";

type IdeaListScreenProps = {
  title: string;
  hero: ReactNode;
  ideas: Idea[];
  preferredKind?: Idea["kind"];
};

/** The frame of a category or a collection: a section for each kind that `ideas` contains. */
export function IdeaListScreen({ title, hero, ideas, preferredKind }: IdeaListScreenProps) {
  const { t } = useTranslation("ideas");
  const sections = listIdeaKinds(preferredKind)
    .map((kind) => ({
      key: kind,
      heading: <SectionHeading title={t(`filters.${kind}`)} />,
      data: ideas.filter((idea) => idea.kind === kind),
    }))
    .filter(({ data }) => data.length > 0);

  return (
    <Screen header={<StackHeader title={title} />}>
      <GroupedList
        header={hero}
        initialCellCount={10}
        sections={sections}
        getRowKey={(idea) => idea.id}
        renderRow={(idea) => <IdeaRow idea={idea} />}
      />
    </Screen>
  );
}
