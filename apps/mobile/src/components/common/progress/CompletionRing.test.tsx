import { i18n } from "@ringlet/i18n/i18n";
import { flushPendingWork } from "@ringlet/test/interactions";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { CompletionRing } from "./CompletionRing";

function renderRing(requiredCount: number) {
  const onPress = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <CompletionRing
        name="Read"
        hue="blue"
        count={0}
        requiredCount={requiredCount}
        onPress={onPress}
      />
    </I18nextProvider>,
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
