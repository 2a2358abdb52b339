import type { ComponentProps } from "react";
import { Platform } from "react-native";
import { useAnnouncement } from "../display/useAnnouncement";
import { Backdrop } from "./Backdrop";
import { ModalLayer } from "./ModalLayer";

function InlineLayer({ label, ...backdropProps }: ComponentProps<typeof ModalLayer>) {
  useAnnouncement(label);

  return <Backdrop {...backdropProps} />;
}

/**
 * A link or reminder can cause a dialog while a sheet is open. iOS refuses a `Modal` while another
 * is presented or being dismissed, so there a dialog is a plain view. Render it after the navigator.
 */
export const DialogLayer = Platform.OS === "ios" ? InlineLayer : ModalLayer;
