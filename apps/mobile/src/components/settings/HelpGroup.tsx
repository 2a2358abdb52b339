import { useNavigation } from "@react-navigation/native";
import Compass from "lucide-react-native/icons/compass";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";
import { SectionHeading } from "../common/layout/SectionHeading";
import { ListRow } from "../common/lists/ListRow";
import { RowGroup } from "../common/lists/RowGroup";

export function HelpGroup() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();

  return (
    <>
      <SectionHeading title={t("help.title")} />
      <RowGroup>
        <ListRow
          icon={Compass}
          hue="blue"
          title={t("help.tour")}
          onPress={() => navigation.navigate("Tour")}
        />
        <ListRow
          icon={LifeBuoy}
          hue="rose"
          title={t("help.support")}
          subtitle={t("help.supportDescription")}
          onPress={() => navigation.navigate("Support")}
        />
      </RowGroup>
    </>
  );
}
