import { buildHabit } from "@ringlet/test/builders";
import {
  enterText,
  flushPendingWork,
  openSection,
  pressButton,
  pressControl,
} from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { recordAnnouncements } from "@ringlet/test/systemInteractions";
import { act, screen } from "@testing-library/react-native";
import { Keyboard, Modal, Platform } from "react-native";

describe("a link that leaves an unsaved editor while its sheet is open", () => {
  async function openLinkOverSheet() {
    const { services } = await renderApp();
    await openSection("Habits");
    await pressButton("Add habit");
    await enterText("Name", "Stretch");
    await pressButton("Choose an icon");
    await act(async () => services.incomingLinks.emitUrl("ringlet://today"));
    await flushPendingWork();
  }

  test("replaces the sheet with the confirmation", async () => {
    await openLinkOverSheet();

    expect(screen.getByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
    expect(
      screen.queryByRole("heading", { name: "Choose an icon", includeHiddenElements: true }),
    ).toBeNull();
  });

  if (Platform.OS === "ios") {
    test("presents no native modal during the sheet's dismissal", async () => {
      await openLinkOverSheet();

      expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
    });
  }
});

describe("a snackbar with Undo", () => {
  test("dismisses the keyboard", async () => {
    await renderApp({ data: { items: [buildHabit()] } });
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

    await pressControl("checkbox", "Read");

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test("is queued for the screen reader", async () => {
    await renderApp({ data: { items: [buildHabit()] } });
    const listAnnouncements = recordAnnouncements();

    await pressControl("checkbox", "Read");

    expect(listAnnouncements()).toContainEqual(expect.stringContaining("Read"));
  });
});
