import type { ShareSheet } from "@ringlet/platform/shareSheet";
import { Share } from "react-native";

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
