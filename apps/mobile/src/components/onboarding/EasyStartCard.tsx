import { EASY_START_IDEAS } from "@ringlet/ideas/starterPacks";
import Sprout from "lucide-react-native/icons/sprout";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../common/controls/Button";
import { AppText } from "../common/display/AppText";
import { Card } from "../common/layout/Card";
import { ListRow } from "../common/lists/ListRow";
import { useOptionContent } from "./useOptionContent";

type EasyStartCardProps = { isMainAction: boolean; onStart(): void };

export function EasyStartCard({ isMainAction, onStart }: EasyStartCardProps) {
  const { t } = useTranslation("onboarding");
  const getOptionContent = useOptionContent();

  return (
    <Card className="py-3.5">
      <AppText role="heading" variant="heading" className="px-3.5">
        {t("easyStart.title", { count: EASY_START_IDEAS.length })}
      </AppText>
      {EASY_START_IDEAS.map((idea) => (
        <ListRow key={idea.id} {...getOptionContent(idea)} />
      ))}
      <View className="px-3.5 pt-1.5">
        <Button
          variant={isMainAction ? "primary" : "secondary"}
          icon={Sprout}
          label={t("easyStart.action")}
          onPress={onStart}
        />
      </View>
    </Card>
  );
}
