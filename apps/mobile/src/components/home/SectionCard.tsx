import { selectIsTipDismissed } from "@ringlet/store/settings/settingsSelectors";
import { tipDismissed } from "@ringlet/store/settings/settingsSlice";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { SECTION_APPEARANCE, type SectionName } from "../../theme/sectionAppearance";
import { AppText } from "../common/display/AppText";
import { Icon } from "../common/display/Icon";
import { IconTile } from "../common/display/IconTile";
import { Card } from "../common/layout/Card";

type SectionCardProps = {
  section: SectionName;
  summary: string;
  tip: string;
  onPress(): void;
  /** A small chart under the summary. */
  children?: ReactNode;
};

export function SectionCard({ section, summary, tip, onPress, children }: SectionCardProps) {
  const { t } = useTranslation("home");
  const dispatch = useAppDispatch();
  const isTipDismissed = useAppSelector((state) => selectIsTipDismissed(state, section));
  const title = t(`sections.${section}`);

  return (
    <Card className="grow">
      <Pressable
        role="button"
        aria-label={`${title}, ${summary}`}
        onPress={() => onPress()}
        className="grow p-3.5 active:opacity-70"
      >
        <IconTile {...SECTION_APPEARANCE[section]} size={40} />
        <AppText variant="heading" className="mt-2">
          {title}
        </AppText>
        <AppText variant="caption" tone="textSecondary" numberOfLines={3}>
          {summary}
        </AppText>
        {children ? <View className="mt-2">{children}</View> : null}
      </Pressable>
      {!isTipDismissed && (
        <Pressable
          role="button"
          aria-label={t("dismissTip", { tip })}
          onPress={() => dispatch(tipDismissed(section))}
          className="mx-2 mb-2 min-h-12 flex-row items-center gap-1 rounded-field bg-muted py-1.5 pr-2 pl-2.5 active:opacity-70"
        >
          <AppText variant="caption" tone="textSecondary" className="flex-1">
            {tip}
          </AppText>
          <Icon icon={X} tone="textSecondary" size={16} />
        </Pressable>
      )}
    </Card>
  );
}
