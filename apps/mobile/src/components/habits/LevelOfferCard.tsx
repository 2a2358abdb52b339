import type { Habit } from "@ringlet/domain/habits/habitSchema";
import { describeSchedule } from "@ringlet/i18n/describeSchedule";
import type { LevelOffer } from "@ringlet/ideas/levelOffers";
import {
  acceptLevelOffer,
  dismissLevelOffer,
  revertLevelChange,
} from "@ringlet/store/ideas/levelOfferThunks";
import Feather from "lucide-react-native/icons/feather";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { Button } from "../common/controls/Button";
import { AppText } from "../common/display/AppText";
import { Card } from "../common/layout/Card";
import { ListRow } from "../common/lists/ListRow";
import { useShowUndo } from "../common/overlays/useShowUndo";

export function LevelOfferCard({ habit, offer }: { habit: Habit; offer: LevelOffer }) {
  const { t } = useTranslation("ideas");
  const formatters = useFormatters();
  const dispatch = useAppDispatch();
  const showUndo = useShowUndo();
  const level = t(`levels.${offer.level}`);

  function handleAccept() {
    dispatch(acceptLevelOffer(habit.id, offer));
    showUndo(t("offer.accepted", { level }), () => dispatch(revertLevelChange(habit)));
  }

  return (
    <Card className="py-3.5">
      <View className="gap-1 px-3.5">
        <AppText role="heading" variant="heading">
          {t(`offer.${offer.direction}.title`)}
        </AppText>
        <AppText variant="caption" tone="textSecondary">
          {t(`offer.${offer.direction}.${habit.period}`)}
        </AppText>
      </View>
      <ListRow
        icon={offer.direction === "harder" ? TrendingUp : Feather}
        hue={habit.hue}
        title={offer.name}
        subtitle={describeSchedule(offer.schedule, formatters)}
      />
      <View className="mt-1 flex-row flex-wrap justify-center gap-1 px-3.5">
        <View className="max-w-full grow">
          <Button label={t("offer.accept", { level })} onPress={handleAccept} />
        </View>
        <Button
          variant="plain"
          label={t("offer.dismiss")}
          onPress={() => dispatch(dismissLevelOffer(habit.id))}
        />
      </View>
    </Card>
  );
}
