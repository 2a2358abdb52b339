import { useTranslation } from "react-i18next";
import { Platform, ScrollView } from "react-native";
import { Button } from "../controls/Button";
import { AppText } from "../display/AppText";
import { Card } from "../layout/Card";
import { Backdrop } from "./Backdrop";
import { DialogHeading } from "./DialogHeading";
import { ModalLayer } from "./ModalLayer";
import { useCloseOnNavigation } from "./useCloseOnNavigation";

// A link or reminder can cause a dialog while a sheet is open. iOS refuses a `Modal` while another
// is presented or being dismissed, so there a dialog is a plain view.
const DialogLayer = Platform.OS === "ios" ? Backdrop : ModalLayer;

export type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
};
type ConfirmDialogProps = ConfirmOptions & { onClose(isConfirmed: boolean): void };

/** Open while mounted. Render it after the navigator. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onClose,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const handleCancel = () => onClose(false);
  useCloseOnNavigation(handleCancel);

  return (
    <DialogLayer label={title} position="center" onClose={handleCancel}>
      <Card className="w-full max-w-96 shrink">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-5">
          <DialogHeading key={title} title={title} />
          <AppText tone="textSecondary" className="mb-3">
            {message}
          </AppText>
          <Button variant="danger" label={confirmLabel} onPress={() => onClose(true)} />
          <Button
            variant="secondary"
            label={cancelLabel ?? t("actions.cancel")}
            onPress={handleCancel}
          />
        </ScrollView>
      </Card>
    </DialogLayer>
  );
}
