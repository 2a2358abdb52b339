import type { PeriodSummary } from "@ringlet/domain/year/periodSummary";
import { describePeriodSummary } from "@ringlet/i18n/describePeriodSummary";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../hooks/useFormatters";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/controls/Button";
import { AppText } from "../common/display/AppText";
import { Banner } from "../common/display/Banner";
import { Card } from "../common/layout/Card";
import { BottomSheet } from "../common/overlays/BottomSheet";

type SharePreviewSheetProps = { periodLabel: string; summary: PeriodSummary; onClose(): void };

export function SharePreviewSheet({ periodLabel, summary, onClose }: SharePreviewSheetProps) {
  const { t } = useTranslation("year");
  const { shareSheet } = useServices();
  const text = describePeriodSummary(periodLabel, summary, useFormatters());
  const [status, setStatus] = useState<"idle" | "pending" | "failed">("idle");

  // The preview closes last, because iOS presents its share sheet from the topmost modal.
  async function handleShare() {
    setStatus("pending");
    try {
      await shareSheet.shareText(text);
      onClose();
    } catch {
      setStatus("failed");
    }
  }

  return (
    <BottomSheet title={t("share.title", { period: periodLabel })} onClose={onClose}>
      <AppText variant="caption" tone="textSecondary" className="px-1">
        {t("share.explanation")}
      </AppText>
      <Card className="p-4">
        <AppText selectable>{text}</AppText>
      </Card>
      {status === "failed" && <Banner tone="error" message={t("share.failure")} />}
      <Button
        icon={Share}
        label={t("share.confirm")}
        isBusy={status === "pending"}
        onPress={handleShare}
      />
    </BottomSheet>
  );
}
