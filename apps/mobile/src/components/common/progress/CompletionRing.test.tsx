import { flushPendingWork } from "@ringlet/test/interactions";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { CompletionRing } from "./CompletionRing";

function renderRing(requiredCount: number) {
  const onPress = jest.fn();
  render(
    <CompletionRing
      name="Read"
      hue="blue"
      count={0}
      requiredCount={requiredCount}
      onPress={onPress}
    />,
  );
  return onPress;
}

const pressRing = () => act(async () => fireEvent.press(screen.getByRole("checkbox")));

describe("CompletionRing", () => {
  // React keeps every optimistic value until all pending transitions have ended.
  afterEach(flushPendingWork);

  test("a press fills the ring before onPress runs", async () => {
    const onPress = renderRing(1);

    await pressRing();

    expect(screen.getByRole("checkbox")).toBeChecked();
    expect(onPress).not.toHaveBeenCalled();
  });

  test("the ring empties again when onPress leaves count unchanged", async () => {
    renderRing(1);

    await pressRing();
    await flushPendingWork();

    expect(screen.getByRole("checkbox")).not.toBeChecked();
  });

  test("two presses in one task each call onPress", async () => {
    const onPress = renderRing(8);

    await pressRing();
    await pressRing();
    await flushPendingWork();

    expect(onPress).toHaveBeenCalledTimes(2);
  });
});
