import { useEffect } from "react";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../theme/ThemeScope";
import { useAnnouncement } from "../common/display/useAnnouncement";
import { CelebrationBurst } from "../common/progress/CelebrationBurst";
import { CelebrationRipple } from "../common/progress/CelebrationRipple";

type ReachedCelebrationProps = { size: number; color: string; message: string };

/** On mount, plays the look's animation and a haptic effect, and announces `message`. */
export function ReachedCelebration({ size, color, message }: ReachedCelebrationProps) {
  const { haptics } = useServices();
  const { look } = useTheme();
  useAnnouncement(message);
  useEffect(() => {
    haptics.playEffect("success");
  }, [haptics]);

  if (look === "calm") return <CelebrationRipple size={size} color={color} />;
  return <CelebrationBurst radius={size} />;
}
