import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";

type Element = typeof screen.root;

const CONTROL_ROLES = /^(button|checkbox|link|radio|switch|tab)$/;
const NON_BLANK_TEXT = /\S/;

// A `Pressable` passes `onClick` to its host view, also while it is disabled.
const HANDLER_NAMES = ["onClick", "onPress", "onChange", "onChangeText", "onAccessibilityAction"];

function isControl({ type, props }: Element): boolean {
  return typeof type === "string" && HANDLER_NAMES.some((name) => props[name]);
}

/** Finds controls by their handlers, so the result does not depend on roles or labels. */
export function listControls(): Element[] {
  return screen.root.findAll(isControl).filter((control) => !isHiddenFromAccessibility(control));
}

function listComponentNames(element: Element | null): string[] {
  if (!element) return [];
  const ancestorNames = listComponentNames(element.parent);
  return typeof element.type === "function" ? [element.type.name, ...ancestorNames] : ancestorNames;
}

/** Returns the nearest component names of each control that lacks a role or an accessible name. */
export function listUnlabelledControls(): string[] {
  const labelledControls = new Set([
    ...screen.queryAllByRole(CONTROL_ROLES, { name: NON_BLANK_TEXT }),
    // The platform gives a text input its role.
    ...screen
      .queryAllByLabelText(NON_BLANK_TEXT)
      .filter(({ type }) => String(type) === "TextInput"),
  ]);
  return listControls()
    .filter((control) => !labelledControls.has(control))
    .map((control) => listComponentNames(control).slice(0, 6).join(" < "));
}
