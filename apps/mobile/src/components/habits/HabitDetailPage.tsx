import { describeSchedule } from "@ringlet/i18n/describeSchedule";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import { selectItemStatus } from "@ringlet/store/items/itemSelectors";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import type { PageProps } from "../../navigation/routes";
import { ItemDetailScreen } from "../common/items/ItemDetailScreen";
import { ItemHistory } from "../common/items/ItemHistory";
import { DeletedRecordScreen } from "../common/layout/DeletedRecordScreen";
import { ProgressCard } from "../common/progress/ProgressCard";
import { IdeaGuidance } from "./IdeaGuidance";

export function HabitDetailPage({ navigation, route }: PageProps<"HabitDetail">) {
  const { t } = useTranslation("habits");
  const formatters = useFormatters();
  const { itemId } = route.params;
  const status = useAppSelector((state) => selectItemStatus(state, itemId), shallowEqual);

  if (status?.type !== "habit") return <DeletedRecordScreen />;
  const { item: habit, periodProgress } = status;

  return (
    <ItemDetailScreen
      item={habit}
      appearance={habit}
      subtitle={joinDetails(describeSchedule(habit, formatters), habit.cue)}
      onEdit={() => navigation.navigate("HabitEditor", { itemId })}
    >
      <IdeaGuidance habit={habit} />
      <ProgressCard
        label={t(`detail.period.${habit.period}`)}
        value={t("fraction", { value: periodProgress, total: habit.target })}
        progress={periodProgress / habit.target}
        hue={habit.hue}
      />
      <ItemHistory item={habit} hue={habit.hue} />
    </ItemDetailScreen>
  );
}
