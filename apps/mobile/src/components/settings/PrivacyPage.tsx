import Cloud from "lucide-react-native/icons/cloud";
import FileUp from "lucide-react-native/icons/file-up";
import KeyRound from "lucide-react-native/icons/key-round";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { Banner } from "../common/display/Banner";
import { DetailHeading } from "../common/display/DetailHeading";
import { Screen } from "../common/layout/Screen";
import { ScrollContent } from "../common/layout/ScrollContent";
import { SectionHeading } from "../common/layout/SectionHeading";
import { StackHeader } from "../common/layout/StackHeader";
import { ListRow } from "../common/lists/ListRow";
import { RowGroup } from "../common/lists/RowGroup";

const SECTIONS = [
  {
    name: "stored",
    topics: [
      { name: "entries", icon: Smartphone, hue: "blue" },
      { name: "secrets", icon: KeyRound, hue: "violet" },
      { name: "widget", icon: LayoutGrid, hue: "rose" },
    ],
  },
  {
    name: "sent",
    topics: [
      { name: "exports", icon: FileUp, hue: "teal" },
      { name: "backups", icon: Cloud, hue: "blue" },
      { name: "yearSummary", icon: Share, hue: "amber" },
    ],
  },
] as const;

export function PrivacyPage({ navigation }: PageProps<"Privacy">) {
  const { t } = useTranslation("settings");

  return (
    <Screen header={<StackHeader title={t("privacy.title")} />}>
      <ScrollContent>
        <DetailHeading
          icon={ShieldCheck}
          hue="green"
          title={t("privacy.heading")}
          subtitle={t("privacy.introduction")}
        />
        {SECTIONS.map((section) => (
          <Fragment key={section.name}>
            <SectionHeading title={t(`privacy.sections.${section.name}`)} />
            <RowGroup>
              {section.topics.map(({ name, icon, hue }) => (
                <ListRow
                  key={name}
                  icon={icon}
                  hue={hue}
                  title={t(`privacy.topics.${name}.title`)}
                  subtitle={t(`privacy.topics.${name}.detail`)}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
        <Banner
          message={t("privacy.systemBackupNote")}
          action={{
            label: t("privacy.exportAction"),
            onPress: () => navigation.navigate("DataTransfer"),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
