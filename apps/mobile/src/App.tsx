import "../global.css";
import { i18n } from "@ringlet/i18n/i18n";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { AppContent } from "./AppContent";
import { AppLockBoundary } from "./components/appLock/AppLockBoundary";
import { AppLockContext } from "./components/common/appLock/useAppLock";
import { ConfirmProvider } from "./components/common/overlays/ConfirmProvider";
import { RecoveryPage } from "./components/startup/RecoveryPage";
import { useStoreLoader } from "./components/startup/useStoreLoader";
import { type AppServices, ServicesContext } from "./hooks/useServices";
import { FONT_ASSETS } from "./theme/fonts";
import { ThemeScope } from "./theme/ThemeScope";
import { useStoredLook } from "./theme/useStoredLook";

export function App({ services }: { services: AppServices }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { appLock, store, loadError, reload, resetApp } = useStoreLoader(services);
  const look = useStoredLook(store);

  // The native splash screen stays until the first view is rendered.
  const isReady = (areFontsLoaded || fontError) && (store || loadError);
  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeScope look={look} className="flex-1 bg-background">
                <StatusBar style="auto" />
                <AppLockContext value={appLock}>
                  <AppLockBoundary onDeleteAllData={resetApp}>
                    <ConfirmProvider>
                      {store ? (
                        <Provider store={store}>
                          <AppContent />
                        </Provider>
                      ) : (
                        <RecoveryPage loadError={loadError} onReload={reload} />
                      )}
                    </ConfirmProvider>
                  </AppLockBoundary>
                </AppLockContext>
              </ThemeScope>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
