export type HapticEffect = "light" | "soft" | "success";

export type Haptics = {
  /** Does nothing on a device without a haptic engine. */
  playEffect(effect: HapticEffect): void;
};
