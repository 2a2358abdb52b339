import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../controls/Button";
import { EditorContent } from "../layout/EditorContent";
import { Screen } from "../layout/Screen";
import { StackHeader } from "../layout/StackHeader";

type EditorScreenProps = {
  title: string;
  headerAction?: ReactNode;
  onSave(): void;
  children: ReactNode;
};

export function EditorScreen({ title, headerAction, onSave, children }: EditorScreenProps) {
  const { t } = useTranslation();

  return (
    <Screen
      header={<StackHeader title={title} action={headerAction} />}
      footer={<Button label={t("actions.save")} onPress={onSave} />}
    >
      <EditorContent>{children}</EditorContent>
    </Screen>
  );
}
