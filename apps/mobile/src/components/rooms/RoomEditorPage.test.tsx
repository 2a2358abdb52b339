import type { Room } from "@ringlet/domain/rooms/roomSchema";
import { buildRoom } from "@ringlet/test/builders";
import {
  enterText,
  getButton,
  openSection,
  pressButton,
  pressButtonTwice,
  pressControl,
} from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

async function openNewRoomEditor(rooms: Room[] = []) {
  const app = await renderApp({ data: { rooms } });
  await openSection("My home");
  await pressButton("Add room");
  return app;
}

describe("the room editor", () => {
  test("creates a room of the selected type and condition", async () => {
    await openNewRoomEditor();
    await pressControl("radio", "Bathroom");
    await pressControl("radio", "Needs a clean");

    await pressButton("Save");

    expect(getButton(/^Bathroom, \d+% fresh · 3 tasks due$/)).toBeOnTheScreen();
  });

  test("previews the essential tasks of the selected type", async () => {
    await openNewRoomEditor();

    await pressControl("radio", "Bedroom");

    expect(screen.getByText("Change the sheets")).toBeOnTheScreen();
  });

  test("keeps a typed name when the type changes", async () => {
    await openNewRoomEditor();
    await enterText("Name", "Attic");

    await pressControl("radio", "Bedroom");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Attic");
  });

  test("rejects a name of 41 characters", async () => {
    const app = await openNewRoomEditor();
    await enterText("Name", "a".repeat(41));

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Name can be up to 40 characters.");
    expect((await app.readStoredData()).rooms).toEqual({});
  });

  test("creates one room when Save is pressed twice", async () => {
    const app = await openNewRoomEditor();

    await pressButtonTwice("Save");

    expect(Object.values((await app.readStoredData()).rooms)).toHaveLength(1);
  });
});

describe("the room editor when a kitchen exists", () => {
  test("selects the first unused type", async () => {
    await openNewRoomEditor([buildRoom()]);

    expect(screen.getByRole("radio", { name: "Bathroom" })).toBeChecked();
  });

  test("numbers the name of a second kitchen", async () => {
    await openNewRoomEditor([buildRoom()]);

    await pressControl("radio", "Kitchen");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Kitchen 2");
  });

  test("replaces a numbered name when the type changes", async () => {
    await openNewRoomEditor([buildRoom()]);
    await pressControl("radio", "Kitchen");

    await pressControl("radio", "Bedroom");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Bedroom");
  });
});
