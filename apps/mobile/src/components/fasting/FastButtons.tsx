import { useNavigation } from "@react-navigation/native";
import { MINUTE_MS } from "@ringlet/domain/dates/localDate";
import { isFastExpired } from "@ringlet/domain/fasting/fastLog";
import { selectOpenFast } from "@ringlet/store/fasting/fastSelectors";
import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks/storeHooks";
import { usePressThrottle } from "../../hooks/usePressThrottle";
import { useTimestamp } from "../../hooks/useTimestamp";
import { Button } from "../common/controls/Button";
import { useFastActions } from "./useFastActions";

export function FastButtons() {
  const { t } = useTranslation("fasting");
  const navigation = useNavigation();
  const throttlePress = usePressThrottle();
  const openFast = useAppSelector(selectOpenFast);
  const now = useTimestamp(openFast ? MINUTE_MS : null);
  const { handleStart, handleEnd, handleDelete } = useFastActions();

  if (!openFast) {
    return <Button icon={Play} label={t("start")} onPress={() => throttlePress(handleStart)} />;
  }
  if (!isFastExpired(openFast, now)) {
    const endOpenFast = () => handleEnd(openFast);
    return <Button icon={Square} label={t("end")} onPress={() => throttlePress(endOpenFast)} />;
  }
  return (
    <>
      <Button
        label={t("setEnd")}
        onPress={() => navigation.navigate("FastEditor", { fastId: openFast.id })}
      />
      <Button variant="danger" label={t("delete")} onPress={() => handleDelete(openFast)} />
    </>
  );
}
