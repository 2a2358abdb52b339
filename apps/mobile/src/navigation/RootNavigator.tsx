import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { selectIsOnboarded } from "@ringlet/store/onboarding/onboardingSelectors";
import { useState } from "react";
import { OnboardingPage } from "../components/onboarding/OnboardingPage";
import { useAppSelector } from "../hooks/storeHooks";
import { RootTabs } from "./RootTabs";
import { PUSHED_SCREENS, Stack } from "./rootStack";
import type { RootStackParamList, RootTabParamList } from "./routes";
import { useExternalNavigation } from "./useExternalNavigation";
import { useNavigationTheme } from "./useNavigationTheme";
import { useShortcutRegistration } from "./useShortcutRegistration";

/** Onboarding and the other routes exclude each other, so a change of `onboarded` resets the stack. */
export function RootNavigator() {
  const theme = useNavigationTheme();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const [initialTab, setInitialTab] = useState<keyof RootTabParamList>();
  const [isReady, setIsReady] = useState(false);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();

  useShortcutRegistration();
  useExternalNavigation(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen
              name="Tabs"
              component={RootTabs}
              initialParams={initialTab && { screen: initialTab }}
            />
            {PUSHED_SCREENS}
          </>
        ) : (
          <Stack.Screen name="Onboarding">
            {() => <OnboardingPage onComplete={setInitialTab} />}
          </Stack.Screen>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
