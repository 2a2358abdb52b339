import { NavigationContainer } from "@react-navigation/native";
import { selectIsOnboarded } from "@ringlet/store/onboarding/onboardingSelectors";
import { useState } from "react";
import { OnboardingPage } from "../components/onboarding/OnboardingPage";
import { useAppSelector } from "../hooks/storeHooks";
import { RootTabs } from "./RootTabs";
import { PUSHED_SCREENS, Stack } from "./rootStack";
import type { RootTabParamList } from "./routes";
import { useNavigationTheme } from "./useNavigationTheme";

/** Onboarding and the other routes exclude each other, so a change of `onboarded` resets the stack. */
export function RootNavigator() {
  const theme = useNavigationTheme();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const [initialTab, setInitialTab] = useState<keyof RootTabParamList>();

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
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
