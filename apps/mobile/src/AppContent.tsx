import { ErrorBoundary } from "react-error-boundary";
import { SnackbarProvider } from "./components/common/overlays/SnackbarProvider";
import { RenderErrorPage } from "./components/startup/RenderErrorPage";
import { RootNavigator } from "./navigation/RootNavigator";

/** Everything that needs a loaded store. The store outlives a render error in here. */
export function AppContent() {
  return (
    <ErrorBoundary FallbackComponent={RenderErrorPage}>
      <SnackbarProvider>
        <RootNavigator />
      </SnackbarProvider>
    </ErrorBoundary>
  );
}
