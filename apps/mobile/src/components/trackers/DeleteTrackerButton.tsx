import type { Tracker } from "@ringlet/domain/trackers/trackerSchema";
import { trackersDeleted } from "@ringlet/store/trackers/trackersSlice";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/storeHooks";
import { Button } from "../common/controls/Button";
import { useConfirmedDelete } from "../common/overlays/useConfirmedDelete";

type DeleteTrackerButtonProps = { tracker: Tracker; stepCount: number };

export function DeleteTrackerButton({ tracker, stepCount }: DeleteTrackerButtonProps) {
  const { t } = useTranslation("trackers");
  const dispatch = useAppDispatch();
  const handleDelete = useConfirmedDelete({
    name: tracker.name,
    message: t("delete.message", { count: stepCount }),
    onDelete: () => dispatch(trackersDeleted([tracker.id])),
  });

  return <Button variant="danger" icon={Trash} label={t("delete.action")} onPress={handleDelete} />;
}
