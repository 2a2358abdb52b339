import { useNavigation } from "@react-navigation/native";
import { isFastExpired } from "@ringlet/domain/fasting/fastLog";
import { describeFastStart } from "@ringlet/i18n/describeFast";
import { useTranslation } from "react-i18next";
import { useToday } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { TextButton } from "../common/controls/TextButton";
import { AppText } from "../common/display/AppText";
import { IconTile } from "../common/display/IconTile";
import { Card } from "../common/layout/Card";
import { ElapsedTime } from "./ElapsedTime";
import { useOpenFast } from "./useOpenFast";

export function FastStatusCard() {
  const { t } = useTranslation("fasting");
  const navigation = useNavigation();
  const formatters = useFormatters();
  const today = useToday();
  const { openFast, now } = useOpenFast();

  if (!openFast) {
    return <MessageCard title={t("status.idle.title")} message={t("status.idle.message")} />;
  }
  const dateTime = describeFastStart(openFast, today, formatters);
  if (isFastExpired(openFast, now)) {
    const message = t("status.expired.message", { dateTime });
    return <MessageCard title={t("status.expired.title")} message={message} />;
  }

  return (
    <Card className="items-center px-4 pt-4 pb-1">
      <ElapsedTime durationMs={now - Date.parse(openFast.startAt)} />
      <AppText tone="textSecondary" className="text-center">
        {t("status.started", { dateTime })}
      </AppText>
      <TextButton
        label={t("status.edit")}
        onPress={() => navigation.navigate("FastEditor", { fastId: openFast.id })}
      />
    </Card>
  );
}

function MessageCard({ title, message }: { title: string; message: string }) {
  return (
    <Card accessible className="items-center p-5">
      <IconTile {...SECTION_APPEARANCE.fasting} size={56} />
      <AppText variant="title" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText variant="caption" tone="textSecondary" className="text-center">
        {message}
      </AppText>
    </Card>
  );
}
