import { NavigationContext } from "@react-navigation/native";
import { type ContextType, createContext, type ReactNode, use, useState } from "react";
import { Keyboard } from "react-native";
import { useRequiredContext } from "../../../hooks/useRequiredContext";
import { ConfirmDialog, type ConfirmOptions } from "./ConfirmDialog";

type ConfirmRequest = {
  options: ConfirmOptions;
  /** The navigation object of the requesting screen; undefined outside the navigator. */
  navigation: ContextType<typeof NavigationContext>;
  resolve(isConfirmed: boolean): void;
};

const ConfirmContext = createContext<((request: ConfirmRequest) => void) | null>(null);

/**
 * Returns a function that asks before a destructive action, and resolves to the answer. It resolves
 * to false if the calling screen is left first.
 */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const setRequest = useRequiredContext(ConfirmContext, "ConfirmProvider");
  const navigation = use(NavigationContext);

  return (options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ options, navigation, resolve }));
  };
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  function closeDialog(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    // The navigation event that cancels `request` may already have made a newer request.
    setRequest((latestRequest) => (latestRequest === request ? null : latestRequest));
  }

  return (
    <ConfirmContext value={setRequest}>
      {children}
      {request && (
        <NavigationContext value={request.navigation}>
          <ConfirmDialog {...request.options} onClose={closeDialog} />
        </NavigationContext>
      )}
    </ConfirmContext>
  );
}
