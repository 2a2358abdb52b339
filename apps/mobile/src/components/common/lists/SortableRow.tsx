import ArrowUp from "lucide-react-native/icons/arrow-up";
import Equal from "lucide-react-native/icons/equal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { IconButton } from "../controls/IconButton";
import { Icon } from "../display/Icon";
import { Card } from "../layout/Card";

type SortableRowProps = {
  name: string;
  isFirst: boolean;
  /** Requires an enclosing `Sortable.Grid`. */
  isDraggable: boolean;
  onMoveBy(offset: number): void;
  children: ReactNode;
};

export function SortableRow({ name, isFirst, isDraggable, onMoveBy, children }: SortableRowProps) {
  const { t } = useTranslation();
  const handle = (
    <View
      accessible
      role="button"
      aria-label={t("sortable.handleLabel", { name })}
      accessibilityActions={[
        { name: "moveUp", label: t("sortable.moveUp") },
        { name: "moveDown", label: t("sortable.moveDown") },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onMoveBy(nativeEvent.actionName === "moveUp" ? -1 : 1)
      }
      className="h-14 w-12 items-center justify-center"
    >
      <Icon icon={Equal} tone="outline" />
    </View>
  );

  return (
    <Card className="flex-row items-center pr-1">
      {isDraggable ? <Sortable.Handle>{handle}</Sortable.Handle> : handle}
      <View className="flex-1 flex-row items-center gap-3">{children}</View>
      <IconButton
        variant="plain"
        icon={ArrowUp}
        label={t("sortable.moveUpLabel", { name })}
        isDisabled={isFirst}
        onPress={() => onMoveBy(-1)}
      />
    </Card>
  );
}
