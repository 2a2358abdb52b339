import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../common/controls/Button";
import { AppText } from "../common/display/AppText";
import { useAnnouncement } from "../common/display/useAnnouncement";
import { ScrollContent } from "../common/layout/ScrollContent";
import { SectionHeading } from "../common/layout/SectionHeading";
import { SupportContacts } from "../common/support/SupportContacts";

/** Replaces the results of a crisis query. The contacts come first, to stay above the keyboard. */
export function CrisisSupport() {
  const { t } = useTranslation(["ideas", "support"]);
  const navigation = useNavigation();
  useAnnouncement(t("support:heading"));

  return (
    <ScrollContent>
      <SectionHeading title={t("support:heading")} />
      <SupportContacts />
      <AppText tone="textSecondary" className="px-0.5">
        {t("support:disclaimer")}
      </AppText>
      <Button
        variant="secondary"
        label={t("search.openSupport")}
        onPress={() => navigation.navigate("Support")}
      />
    </ScrollContent>
  );
}
