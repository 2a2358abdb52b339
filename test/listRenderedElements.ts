import { screen } from "@testing-library/react-native";

type Element = { type: unknown; props: object; parent: Element | null };

function listHostElements(): Element[] {
  return screen.root.findAll(({ type }: Element) => typeof type === "string");
}

/** A render gives each host element that it reaches a new props object. */
export async function listRenderedElements(performAction: () => Promise<void>) {
  const previousProps = new Set(listHostElements().map(({ props }) => props));
  await performAction();
  return listHostElements().filter(({ props }) => !previousProps.has(props));
}
