import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { StepLayout, type StepLayoutOptions } from "./StepLayout";

export type Step = { name: string; content: ReactNode };

const Steps = createBottomTabNavigator();

/** The steps are routes, so Android's back button returns to the previous one. */
export function StepNavigator({ steps, ...layoutOptions }: StepLayoutOptions & { steps: Step[] }) {
  const isMotionReduced = useReducedMotion();

  return (
    <Steps.Navigator
      backBehavior="order"
      tabBar={() => null}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "shift" }}
      layout={({ state, navigation, children }) => (
        <StepLayout
          {...layoutOptions}
          stepNames={state.routeNames}
          stepIndex={state.index}
          onOpenStep={(name) => navigation.navigate(name)}
        >
          {children}
        </StepLayout>
      )}
    >
      {steps.map(({ name, content }) => (
        <Steps.Screen key={name} name={name}>
          {() => content}
        </Steps.Screen>
      ))}
    </Steps.Navigator>
  );
}
