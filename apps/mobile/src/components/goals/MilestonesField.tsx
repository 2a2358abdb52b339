import type { MilestoneDraft } from "@ringlet/domain/goals/goalDraft";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "../common/forms/Field";
import { SortableList } from "../common/lists/SortableList";
import type { GoalForm } from "./goalForm";
import { MilestoneInput } from "./MilestoneInput";
import { PendingMilestoneInput } from "./PendingMilestoneInput";
import { useMilestonesField } from "./useMilestonesField";

export const MilestonesField = memo(function MilestonesField({ form }: { form: GoalForm }) {
  const { t } = useTranslation("goals");
  const { milestones, errors, invalidInputRef, ...actions } = useMilestonesField(form);
  const getLabel = (index: number) => t("editor.milestoneLabel", { position: index + 1 });
  const getName = ({ title }: MilestoneDraft, index: number) => title.trim() || getLabel(index);

  return (
    <Field label={t("milestones")}>
      {milestones.length > 0 && (
        <SortableList
          rows={milestones}
          initialRowCount={6}
          getRowKey={({ id }) => id}
          getRowName={getName}
          renderRow={(milestone, index) => (
            <MilestoneInput
              ref={errors?.[index] && invalidInputRef}
              label={getLabel(index)}
              deleteLabel={t("editor.deleteMilestone", { name: getName(milestone, index) })}
              initialTitle={milestone.title}
              error={errors?.[index]?.title?.message}
              onChange={(title) => actions.renameMilestone(milestone.id, title)}
              onDelete={() => actions.deleteMilestone(milestone, index)}
            />
          )}
          onMove={actions.moveMilestone}
        />
      )}
      <PendingMilestoneInput
        form={form}
        isFirst={milestones.length === 0}
        onAdd={actions.addPendingMilestone}
      />
    </Field>
  );
});
