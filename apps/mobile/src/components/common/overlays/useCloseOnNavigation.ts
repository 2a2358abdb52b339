import { NavigationContext } from "@react-navigation/native";
import { use, useEffect } from "react";

/** Calls `onClose` when a link, shortcut or reminder leaves the screen that opened an overlay. */
export function useCloseOnNavigation(onClose: () => void): void {
  const navigation = use(NavigationContext);

  useEffect(() => navigation?.addListener("blur", onClose), [navigation, onClose]);
  // A screen that prevents its removal, such as an editor with unsaved changes, stays focused.
  useEffect(() => navigation?.addListener("beforeRemove", onClose), [navigation, onClose]);
}
