import { CHORE_IDEA_GROUPS } from "@ringlet/ideas/choreIdeas";
import { useTranslation } from "react-i18next";
import { Screen } from "../common/layout/Screen";
import { SectionHeading } from "../common/layout/SectionHeading";
import { StackHeader } from "../common/layout/StackHeader";
import { GroupedList } from "../common/lists/GroupedList";
import { ChoreIdeaRow } from "./ChoreIdeaRow";

export function ChoreIdeasPage() {
  const { t } = useTranslation("recurringItems");

  return (
    <Screen header={<StackHeader title={t("ideas.title")} />}>
      <GroupedList
        sections={CHORE_IDEA_GROUPS.map(({ id, name, ideas }) => ({
          key: id,
          heading: <SectionHeading title={name} />,
          data: ideas,
        }))}
        getRowKey={(idea) => idea.id}
        renderRow={(idea) => <ChoreIdeaRow idea={idea} />}
      />
    </Screen>
  );
}
