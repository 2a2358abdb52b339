import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { EmptyState } from "../display/EmptyState";
import { SafeAreaFrame } from "./SafeAreaFrame";

type MessageScreenProps = {
  title: string;
  message: string;
  illustration?: ReactNode;
  children: ReactNode;
};

/** A full-screen message with buttons. It needs neither the store nor the navigator. */
export function MessageScreen(props: MessageScreenProps) {
  return (
    <SafeAreaFrame>
      <ScrollView contentContainerClassName="grow justify-center">
        <EmptyState {...props} />
      </ScrollView>
    </SafeAreaFrame>
  );
}
