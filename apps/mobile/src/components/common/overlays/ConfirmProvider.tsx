import { createContext, type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView } from "react-native";
import { useRequiredContext } from "../../../hooks/useRequiredContext";
import { Button } from "../controls/Button";
import { AppText } from "../display/AppText";
import { Card } from "../layout/Card";
import { DialogLayer } from "./DialogLayer";

type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
};
type ConfirmRequest = ConfirmOptions & { resolve(isConfirmed: boolean): void };
type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks before a destructive action, and resolves to the answer. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, "ConfirmProvider");
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <DialogLayer label={request.title} position="center" onClose={() => closeDialog(false)}>
          <Card className="w-full max-w-96 shrink">
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-5">
              <AppText role="heading" variant="heading">
                {request.title}
              </AppText>
              <AppText tone="textSecondary" className="mb-3">
                {request.message}
              </AppText>
              <Button
                variant="danger"
                label={request.confirmLabel}
                onPress={() => closeDialog(true)}
              />
              <Button
                variant="secondary"
                label={request.cancelLabel ?? t("actions.cancel")}
                onPress={() => closeDialog(false)}
              />
            </ScrollView>
          </Card>
        </DialogLayer>
      )}
    </ConfirmContext>
  );
}
