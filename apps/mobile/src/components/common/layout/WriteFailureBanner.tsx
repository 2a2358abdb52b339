import { selectHasWriteFailed } from "@ringlet/store/persistence/persistenceSlice";
import { flushUserData } from "@ringlet/store/persistence/persistenceThunks";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppDispatch, useAppSelector } from "../../../hooks/storeHooks";
import { Banner } from "../display/Banner";

export function WriteFailureBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);

  if (!hasWriteFailed) return null;
  return (
    <View className="px-4 pb-2">
      <Banner
        tone="error"
        message={t("writeFailure")}
        action={{ label: t("actions.retry"), onPress: () => dispatch(flushUserData()) }}
      />
    </View>
  );
}
