import { selectRecurringItems } from "@ringlet/store/recurringItems/recurringItemSelectors";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { EmptyState } from "../common/display/EmptyState";
import { BrowseIdeasButton } from "../common/ideas/BrowseIdeasButton";
import { ItemRow } from "../common/items/ItemRow";
import { SectionHeading } from "../common/layout/SectionHeading";
import { GroupedList } from "../common/lists/GroupedList";
import { useCollapsibleSection } from "../common/lists/useCollapsibleSection";

const ITEM_KINDS = ["chore", "person"] as const;

export function RecurringItemList({ onBrowseIdeas }: { onBrowseIdeas(): void }) {
  const { t } = useTranslation("recurringItems");
  const items = useAppSelector(selectRecurringItems);
  const archivedItems = items.filter((item) => item.archived);
  const activeSections = ITEM_KINDS.map((kind) => ({
    key: kind,
    heading: <SectionHeading title={t(`list.headings.${kind}`)} />,
    data: items.filter((item) => item.kind === kind && !item.archived),
  })).filter(({ data }) => data.length > 0);
  const archivedSections = useCollapsibleSection(
    "archived",
    t("archivedSection", { count: archivedItems.length }),
    archivedItems,
  );

  return (
    <GroupedList
      header={
        activeSections.length === 0 && (
          <EmptyState title={t("list.empty.title")} message={t("list.empty.message")}>
            <BrowseIdeasButton kind="chore" onPress={onBrowseIdeas} />
          </EmptyState>
        )
      }
      sections={[...activeSections, ...archivedSections]}
      getRowKey={(item) => item.id}
      renderRow={(item) => <ItemRow itemId={item.id} />}
    />
  );
}
