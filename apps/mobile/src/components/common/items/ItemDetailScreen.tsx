import type { Hue, IconName } from "@ringlet/domain/appearance/appearanceSchema";
import { getItemName, type Item } from "@ringlet/domain/items/itemSchema";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ITEM_ICONS } from "../../../theme/itemIcons";
import { IconButton } from "../controls/IconButton";
import { Banner } from "../display/Banner";
import { DetailHeading } from "../display/DetailHeading";
import { Screen } from "../layout/Screen";
import { ScrollContent } from "../layout/ScrollContent";
import { StackHeader } from "../layout/StackHeader";
import { ItemActions } from "./ItemActions";

type ItemDetailScreenProps = {
  item: Item;
  appearance: { icon: IconName; hue: Hue };
  subtitle: string;
  deleteMessage?: string;
  onEdit(): void;
  children: ReactNode;
};

/** The frame of every item's detail: its heading, and Edit, Archive or Restore, and Delete. */
export function ItemDetailScreen({
  item,
  appearance,
  subtitle,
  deleteMessage,
  onEdit,
  children,
}: ItemDetailScreenProps) {
  const { t } = useTranslation("items");

  return (
    <Screen
      header={
        <StackHeader
          action={<IconButton icon={Pencil} label={t("actions.edit")} onPress={onEdit} />}
        />
      }
    >
      <ScrollContent>
        <DetailHeading
          icon={ITEM_ICONS[appearance.icon]}
          hue={appearance.hue}
          title={getItemName(item)}
          subtitle={subtitle}
        />
        {item.archived && <Banner message={t("archive.notice")} />}
        {children}
        <ItemActions item={item} deleteMessage={deleteMessage} />
      </ScrollContent>
    </Screen>
  );
}
