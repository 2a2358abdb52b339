import { NavigationContainer } from "@react-navigation/native";
import { RootTabs } from "./RootTabs";
import { PUSHED_SCREENS, Stack } from "./rootStack";
import { useNavigationTheme } from "./useNavigationTheme";

export function RootNavigator() {
  const theme = useNavigationTheme();

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={RootTabs} />
        {PUSHED_SCREENS}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
