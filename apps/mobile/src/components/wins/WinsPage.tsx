import type { Win } from "@ringlet/domain/wins/winSchema";
import { selectWinMonths } from "@ringlet/store/wins/winSelectors";
import { useTranslation } from "react-i18next";
import { useToday } from "../../hooks/storeHooks";
import { Button } from "../common/controls/Button";
import { EmptyState } from "../common/display/EmptyState";
import { FormDateTimeField } from "../common/forms/DateTimeField";
import { Screen } from "../common/layout/Screen";
import { StackHeader } from "../common/layout/StackHeader";
import { MonthlyList } from "../common/lists/MonthlyList";
import { FeaturedWinCard } from "./FeaturedWinCard";
import { PromptChips } from "./PromptChips";
import { useWinsPage } from "./useWinsPage";
import { WinRow } from "./WinRow";
import { WinTextField } from "./WinTextField";

/** The list does not follow the caret, so longer text scrolls inside the field, above the keyboard. */
const MAX_FIELD_HEIGHT = 136;

const renderWinRow = (win: Win) => <WinRow win={win} />;

export function WinsPage() {
  const { t } = useTranslation("wins");
  const today = useToday();
  const { control, hasDraft, handleAdd, handleSelectPrompt } = useWinsPage();

  return (
    <Screen
      header={<StackHeader title={t("sections.wins")} />}
      footer={<Button label={t("add")} onPress={handleAdd} />}
    >
      <MonthlyList
        initialCellCount={6}
        header={
          <>
            <WinTextField control={control} maxHeight={MAX_FIELD_HEIGHT} />
            <PromptChips onSelect={handleSelectPrompt} />
            {hasDraft ? (
              <FormDateTimeField
                control={control}
                name="date"
                mode="date"
                label={t("date.label")}
                emptyLabel={t("date.today")}
                maxDate={today}
              />
            ) : (
              <FeaturedWinCard />
            )}
          </>
        }
        selectMonths={selectWinMonths}
        describeTotal={(wins) => t("total", { count: wins.length })}
        renderRow={renderWinRow}
        emptyState={<EmptyState title={t("empty.title")} message={t("empty.message")} />}
      />
    </Screen>
  );
}
