import { useTranslation } from "react-i18next";
import { Screen } from "../common/layout/Screen";
import { StackHeader } from "../common/layout/StackHeader";
import { LockOverview } from "./LockOverview";
import { PinSetup } from "./PinSetup";
import { PinUnlock } from "./PinUnlock";
import { useAppLockPage } from "./useAppLockPage";

export function AppLockPage() {
  const { t } = useTranslation("appLock");
  const { step, ...page } = useAppLockPage();

  return (
    <Screen header={<StackHeader title={t("title")} />}>
      {step === "overview" && (
        <LockOverview
          method={page.method}
          hasFailed={page.hasFailed}
          onToggle={page.handleToggle}
          onChangePin={page.handleChangePin}
        />
      )}
      {(step === "unlockToDisable" || step === "unlockToChangePin") && (
        <PinUnlock
          title={t("currentPin.title")}
          message={t(`currentPin.${step}`)}
          onUnlock={page.handlePinUnlock}
        />
      )}
      {step === "createPin" && (
        <PinSetup message={t("setup.noDeviceLock")} onSave={page.handlePinSave} />
      )}
      {step === "changePin" && (
        <PinSetup message={t("setup.message")} onSave={page.handlePinSave} />
      )}
    </Screen>
  );
}
