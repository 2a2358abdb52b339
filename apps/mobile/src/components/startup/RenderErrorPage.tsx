import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Button } from "../common/controls/Button";
import { MessageScreen } from "../common/layout/MessageScreen";

export function RenderErrorPage({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation("startup");

  return (
    <MessageScreen title={t("renderError.title")} message={t("renderError.message")}>
      <Button label={t("renderError.action")} onPress={() => resetErrorBoundary()} />
    </MessageScreen>
  );
}
