import { useNavigation } from "@react-navigation/native";
import { isFastExpired } from "@ringlet/domain/fasting/fastLog";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { useTranslation } from "react-i18next";
import { usePressThrottle } from "../../hooks/usePressThrottle";
import { Button } from "../common/controls/Button";
import { useFastActions } from "./useFastActions";
import { useOpenFast } from "./useOpenFast";

export function FastButtons() {
  const { t } = useTranslation("fasting");
  const navigation = useNavigation();
  const throttlePress = usePressThrottle();
  const { openFast, now } = useOpenFast();
  const { handleStart, handleEnd, handleDelete } = useFastActions();

  if (!openFast) {
    return <Button icon={Play} label={t("start")} onPress={() => throttlePress(handleStart)} />;
  }
  if (!isFastExpired(openFast, now)) {
    const endOpenFast = () => handleEnd(openFast);
    return <Button icon={Square} label={t("end")} onPress={() => throttlePress(endOpenFast)} />;
  }
  const deleteOpenFast = () => handleDelete(openFast);
  return (
    <>
      <Button
        label={t("setEnd")}
        onPress={() => navigation.navigate("FastEditor", { fastId: openFast.id })}
      />
      <Button variant="danger" label={t("delete")} onPress={() => throttlePress(deleteOpenFast)} />
    </>
  );
}
