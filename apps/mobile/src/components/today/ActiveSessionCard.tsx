import { useNavigation } from "@react-navigation/native";
import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { useTranslation } from "react-i18next";
import { usePressThrottle } from "../../hooks/usePressThrottle";
import { IconButton } from "../common/controls/IconButton";
import { SESSION_APPEARANCE } from "../common/focus/sessionAppearance";
import { useCountdown, usePauseToggle } from "../common/focus/sessionHooks";
import { Card } from "../common/layout/Card";
import { ListRow } from "../common/lists/ListRow";
import { ProgressBar } from "../common/progress/ProgressBar";

export function ActiveSessionCard({ session }: { session: FocusSession }) {
  const { t } = useTranslation("focus");
  const navigation = useNavigation();
  const { progress, description } = useCountdown(session);
  const pauseToggle = usePauseToggle(session);
  const throttlePress = usePressThrottle();
  const togglePause = () => throttlePress(pauseToggle.onPress);
  const { icon, hue } = SESSION_APPEARANCE[session.kind];

  return (
    <Card>
      <ListRow
        icon={icon}
        hue={hue}
        title={t(`kinds.${session.kind}`)}
        subtitle={description}
        trailing={<IconButton {...pauseToggle} variant="muted" onPress={togglePause} />}
        onPress={() => navigation.navigate("Focus")}
      >
        <ProgressBar progress={progress} hue={hue} />
      </ListRow>
    </Card>
  );
}
