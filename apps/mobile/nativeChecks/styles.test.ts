import { runInNewContext } from "node:vm";
import { describe, expect, test } from "vitest";
import { PLATFORMS, readBundle } from "./readBundle";

/** NativeWind's compiled format: `n` lists the rules of a class, and `d` their declarations. */
type Stylesheet = { rules: Record<string, { n?: { d?: unknown[][] }[] }> };

function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(text.match(pattern))];
}

// Screen tests load no stylesheet and the preview uses CSS, so only the bundle has native styles.
describe.each(PLATFORMS)("the %s stylesheet", (platform) => {
  const { modules } = readBundle(platform);
  const stylesheetSource = getSource(`/react-native-css-interop/.cache/${platform}.js`);
  const stylesheet: Stylesheet = runInNewContext(stylesheetSource);

  function getSource(pathSegment: string): string {
    return modules
      .filter(({ filePath }) => filePath.includes(pathSegment))
      .map(({ source }) => source)
      .join("\n");
  }

  function getDeclarations(className: string): unknown[] {
    return stylesheet.rules[className]?.n?.flatMap((rule) => rule.d?.flat() ?? []) ?? [];
  }

  function hasNoDeclarations(className: string): boolean {
    return getDeclarations(className).length === 0;
  }

  test.each([
    ["p-4", { padding: 16 }],
    ["inset-x-4", { left: 16, right: 16 }],
    ["border-x", { borderLeftWidth: 1, borderRightWidth: 1 }],
    ["pointer-events-none", { pointerEvents: "none" }],
    ["text-body", { fontSize: 16, lineHeight: 22 }],
    ["text-title", { fontSize: 24, lineHeight: 32 }],
  ])("compiles %s to %o", (className, expectedStyle) => {
    expect(getDeclarations(className)).toEqual([expectedStyle]);
  });

  test.each([
    ["bg-surface", "backgroundColor", "--surface"],
    ["rounded-card", "borderRadius", "--radius-card"],
  ])("compiles %s to a %s that reads %s", (className, expectedProperty, expectedVariable) => {
    const [value, property] = getDeclarations(className);

    expect(property).toBe(expectedProperty);
    expect(value).toContainEqual([expectedVariable]);
  });

  test("reads only variables that ThemeScope or Tailwind defines", () => {
    const variablePattern = /"--(?!tw-)[\w-]+"/g;
    const definedVariables = listMatches(getSource("/theme/ThemeScope.tsx"), variablePattern);

    expect(definedVariables).toEqual(
      expect.arrayContaining(listMatches(stylesheetSource, variablePattern)),
    );
  });

  test("has a style for each class in a literal className", () => {
    const attributeValues = listMatches(getSource("/apps/mobile/src/"), /(?<=className=")[^"]+/gi);
    const classNames = listMatches(attributeValues.join(" "), /\S+/g);

    expect(classNames).toContain("flex-1");
    expect(classNames.filter(hasNoDeclarations)).toEqual([]);
  });

  test("has no class that only browsers support", () => {
    // Tailwind also compiles single words that occur outside className, such as "grid" and "filter".
    const classNames = Object.keys(stylesheet.rules).filter((className) => className.includes("-"));

    expect(classNames.filter(hasNoDeclarations)).toEqual([]);
  });
});
