import Plus from "lucide-react-native/icons/plus";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { useTranslation } from "react-i18next";
import type { PageProps } from "../../navigation/routes";
import { Button } from "../common/controls/Button";
import { IdeasButton } from "../common/ideas/IdeasButton";
import { Grid } from "../common/layout/Grid";
import { Screen } from "../common/layout/Screen";
import { StackHeader } from "../common/layout/StackHeader";
import { RecurringItemList } from "./RecurringItemList";

export function RecurringItemsPage({ navigation }: PageProps<"RecurringItems">) {
  const { t } = useTranslation("recurringItems");
  const openIdeas = () => navigation.navigate("ChoreIdeas");

  return (
    <Screen
      header={
        <StackHeader
          title={t("sections.recurringItems")}
          action={<IdeasButton onPress={openIdeas} />}
        />
      }
      footer={
        <Grid>
          <Button
            variant="secondary"
            icon={UserRoundPlus}
            label={t("list.addPerson")}
            onPress={() => navigation.navigate("PersonEditor")}
          />
          <Button
            icon={Plus}
            label={t("list.addChore")}
            onPress={() => navigation.navigate("ChoreEditor")}
          />
        </Grid>
      }
    >
      <RecurringItemList onBrowseIdeas={openIdeas} />
    </Screen>
  );
}
