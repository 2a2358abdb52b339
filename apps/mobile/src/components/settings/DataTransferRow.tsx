import { useNavigation } from "@react-navigation/native";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { useTranslation } from "react-i18next";
import { useLastExportText } from "../common/dataTransfer/useLastExportText";
import { ListRow } from "../common/lists/ListRow";

export function DataTransferRow() {
  const { t } = useTranslation("dataTransfer");
  const navigation = useNavigation();
  const lastExportText = useLastExportText();

  return (
    <ListRow
      icon={ArrowUpDown}
      hue="teal"
      title={t("title")}
      subtitle={lastExportText}
      onPress={() => navigation.navigate("DataTransfer")}
    />
  );
}
