import { buildHabit } from "@ringlet/test/builders";
import type { TestServices } from "@ringlet/test/createTestServices";
import {
  enterText,
  fireEventAsync,
  flushPendingWork,
  getHeading,
  openSection,
  pressButton,
  pressControl,
} from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { recordAnnouncements } from "@ringlet/test/systemInteractions";
import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard, Modal, Platform } from "react-native";

async function openLink({ incomingLinks }: TestServices, url: string) {
  await act(async () => incomingLinks.emitUrl(url));
  await flushPendingWork();
}

describe("a confirmation", () => {
  async function openDeleteConfirmation() {
    const { services } = await renderApp({ data: { items: [buildHabit()] } });
    await pressButton(/^Read, /);
    await pressButton("Delete");
    return services;
  }

  async function openDiscardConfirmation() {
    const { services } = await renderApp();
    await openSection("Habits");
    await pressButton("Add habit");
    await enterText("Name", "Stretch");
    await pressButton("Back");
    return services;
  }

  test.each([
    ["Delete for good", "ringlet://focus", openDeleteConfirmation],
    ["Delete for good", "ringlet://today", openDeleteConfirmation],
    ["Discard", "ringlet://focus", openDiscardConfirmation],
  ])("with %s is cancelled by the link %s", async (name, url, openConfirmation) => {
    const services = await openConfirmation();

    await openLink(services, url);

    expect(screen.queryByRole("button", { name })).toBeNull();
  });

  test("that a link requests again continues to the link's screen", async () => {
    await openLink(await openDiscardConfirmation(), "ringlet://today");

    await pressButton("Discard");

    expect(getHeading("Today")).toBeOnTheScreen();
  });

  if (Platform.OS === "ios") {
    test("moves VoiceOver's focus to its heading after layout", async () => {
      await openDeleteConfirmation();
      const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

      await fireEventAsync(getHeading("Delete “Read”?"), "layout");

      expect(sendEvent.mock.calls).toMatchObject([[{ props: { role: "heading" } }, "focus"]]);
    });
  }
});

describe("a link that leaves an unsaved editor while its sheet is open", () => {
  async function openLinkOverSheet() {
    const { services } = await renderApp();
    await openSection("Habits");
    await pressButton("Add habit");
    await enterText("Name", "Stretch");
    await pressButton("Choose an icon");
    await openLink(services, "ringlet://today");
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
