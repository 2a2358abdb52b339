import type { LockConfig } from "@ringlet/domain/appLock/lockConfigSchema";
import EyeOff from "lucide-react-native/icons/eye-off";
import KeyRound from "lucide-react-native/icons/key-round";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Lock from "lucide-react-native/icons/lock";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Banner } from "../common/display/Banner";
import { ScrollContent } from "../common/layout/ScrollContent";
import { SectionHeading } from "../common/layout/SectionHeading";
import { ListRow } from "../common/lists/ListRow";
import { RowGroup } from "../common/lists/RowGroup";
import { SwitchRow } from "../common/lists/SwitchRow";

type LockOverviewProps = {
  /** Undefined while the lock is off. */
  method: LockConfig["method"] | undefined;
  hasFailed: boolean;
  onToggle(isOn: boolean): void;
  onChangePin(): void;
};

export function LockOverview({ method, hasFailed, onToggle, onChangePin }: LockOverviewProps) {
  const { t } = useTranslation("appLock");

  return (
    <ScrollContent>
      {hasFailed && <Banner tone="error" message={t("failure")} />}
      <RowGroup>
        <SwitchRow
          icon={Lock}
          hue="violet"
          title={t("overview.switch")}
          subtitle={t(`overview.method.${method ?? "none"}`)}
          isOn={method !== undefined}
          onChange={onToggle}
        />
        {method === "pin" && (
          <ListRow icon={KeyRound} title={t("overview.changePin")} onPress={onChangePin} />
        )}
      </RowGroup>
      <SectionHeading title={t("effects.title")} />
      <RowGroup>
        <ListRow
          icon={Timer}
          hue="blue"
          title={t("effects.timeout")}
          subtitle={t("effects.timeoutDetail")}
        />
        <ListRow
          icon={EyeOff}
          hue="teal"
          title={t("effects.cover")}
          subtitle={t(
            Platform.OS === "android" ? "effects.coverDetailAndroid" : "effects.coverDetail",
          )}
        />
        <ListRow
          icon={LayoutGrid}
          hue="rose"
          title={t("effects.widget")}
          subtitle={t("effects.widgetDetail")}
        />
      </RowGroup>
      <Banner message={t(method === "pin" ? "overview.pinNote" : "overview.deviceNote")} />
    </ScrollContent>
  );
}
