import { listSupportContacts, type SupportRegion } from "@ringlet/domain/support/supportContacts";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "../display/Banner";
import { RowGroup } from "../lists/RowGroup";
import { SupportContactRow } from "./SupportContactRow";

/** With a null `region` it shows only the worldwide fallback. */
export function RegionContacts({ region }: { region: SupportRegion | null }) {
  const { t } = useTranslation("support");

  return (
    <View className="gap-3">
      {region === null && <Banner message={t("localEmergency")} />}
      <RowGroup>
        {listSupportContacts(region).map((contact) => (
          <SupportContactRow key={`${region}/${contact.kind}`} contact={contact} />
        ))}
      </RowGroup>
    </View>
  );
}
