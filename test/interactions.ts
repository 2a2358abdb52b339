import { TAB_ROLE } from "@ringlet/mobile/src/components/common/controls/tabRole";
import { act, fireEvent, screen, within } from "@testing-library/react-native";

type Name = string | RegExp;

const FRAME_DURATION_MS = 20;

/** Moves the fake clock forward and runs the timers and promises that become due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function flushPendingWork() {
  await advanceTime(FRAME_DURATION_MS);
}

export function getButton(name: Name) {
  return screen.getByRole("button", { name });
}

export function getHeading(name: Name) {
  return screen.getByRole("heading", { name });
}

export function listRingLabels(): string[] {
  return screen.queryAllByRole("checkbox").map(({ props }) => props.accessibilityLabel);
}

export async function pressControl(role: string, name: Name) {
  await fireEventAsync(screen.getByRole(role, { name }), "press");
}

export async function pressButton(name: Name) {
  await pressControl("button", name);
}

/** Both presses arrive before the screen has rendered again. */
export async function pressButtonTwice(name: Name) {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushPendingWork();
}

export async function pressTab(name: Name) {
  await pressControl(TAB_ROLE, name);
}

export async function enterText(label: Name, text: string) {
  await fireEventAsync(screen.getByLabelText(label), "changeText", text);
}

export async function fireEventAsync(...parameters: Parameters<typeof fireEvent>) {
  fireEvent(...parameters);
  await flushPendingWork();
}

/** Opens the date or time field `label`, picks the local `dateTime`, and closes the picker. */
export async function pickDateTime(label: string, dateTime: string) {
  const field = screen
    .getAllByRole("button")
    .find(({ props }) => props.accessibilityLabel?.startsWith(`${label}, `));
  if (!field) throw new Error(`No date or time field has the label "${label}"`);
  await fireEventAsync(field, "press");
  await fireEventAsync(
    screen.getByTestId(`picker-${label}`),
    "change",
    new Date(dateTime).getTime(),
  );
  await fireEventAsync(screen.getByTestId(`picker-${label}`), "close");
}

export async function openRootTab(name: string) {
  await fireEventAsync(
    within(screen.getByLabelText("Sections")).getByRole(TAB_ROLE, { name }),
    "press",
  );
}

/** Opens the section whose card on Home has the title `title`. */
export async function openSection(title: string) {
  await openRootTab("Home");
  await pressButton(new RegExp(`^${title}, `));
}

export async function openSettings() {
  await openRootTab("Home");
  await pressButton("Settings");
}
