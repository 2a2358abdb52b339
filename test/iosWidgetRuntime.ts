import path from "node:path";
import { type Context, createContext, runInContext } from "node:vm";
import { transformFileSync } from "@babel/core";
import { buildSync } from "esbuild";

export type WidgetNode = {
  type: string;
  props: {
    text?: string;
    target?: string;
    modifiers?: { $type: string; label?: string }[];
    children?: WidgetNode | false | (WidgetNode | false)[];
  };
};

const APP_DIRECTORY = path.resolve(__dirname, "../apps/mobile");
export const LIBRARY_DIRECTORY = path.resolve(__dirname, "../node_modules/expo-widgets");

/** The substitutions in expo-widgets' metro.config.js. Other React Native packages are empty. */
const STUB_FILE_NAMES: Record<string, string> = {
  expo: "expo-stub.ts",
  "expo-modules-core": "expo-modules-core-stub.ts",
  react: "react-stub.ts",
  "react/jsx-runtime": "jsx-runtime-stub.ts",
  "react-native": "react-native-stub.ts",
};

function evaluateModule(code: string, context: Context, loadModule: (name: string) => unknown) {
  const module: { exports: Record<string, unknown> } = { exports: {} };
  const wrapper = runInContext(`(module, exports, require) => {${code}\n}`, context);
  wrapper(module, module.exports, loadModule);
  return module.exports;
}

function loadRuntimeModule(fileName: string, context: Context): unknown {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(LIBRARY_DIRECTORY, "bundle", fileName)],
    external: [...Object.keys(STUB_FILE_NAMES), "react-native-*"],
    bundle: true,
    format: "cjs",
    jsx: "automatic",
    write: false,
  });
  return evaluateModule(outputFiles.map(({ text }) => text).join(""), context, (name) =>
    STUB_FILE_NAMES[name] ? loadRuntimeModule(STUB_FILE_NAMES[name], context) : {},
  );
}

/** Returns the source text that the app's Babel configuration substitutes for `IosWidget`. */
function serializeWidget(isDev: boolean): unknown {
  const caller = { name: "metro", bundler: "metro", platform: "ios", engine: "hermes", isDev };
  const result = transformFileSync(path.join(APP_DIRECTORY, "src/widgets/ios/IosWidget.tsx"), {
    cwd: APP_DIRECTORY,
    envName: isDev ? "development" : "production",
    caller,
  });
  return evaluateModule(result?.code ?? "", createContext(), () => ({})).IosWidget;
}

/** Mirrors WidgetsJSRuntime.swift: a new context holds the library's globals and the widget's source. */
export function createIosWidgetRuntime({ isDev = false } = {}) {
  const context = createContext();
  loadRuntimeModule("index.ts", context);
  runInContext(`__expoWidgetLayout = (${serializeWidget(isDev)})`, context);

  return {
    renderWidget: (props: object, environment: object): WidgetNode =>
      context.__expoWidgetRender(props, environment),
    /** Returns the props that the press changes. */
    pressTarget(props: object, environment: object, target: string): object {
      // The context has its own `Date`, which fake timers do not replace.
      context.Date = Date;
      return context.__expoWidgetHandlePress(props, { ...environment, target });
    },
  };
}

export function listNodes(node: WidgetNode): WidgetNode[] {
  const children = [node.props.children].flat();
  return [node, ...children.flatMap((child) => (child ? listNodes(child) : []))];
}

export function getNodeLabel(node: WidgetNode): string | undefined {
  return node.props.modifiers?.find(({ $type }) => $type === "accessibilityLabel")?.label;
}

export function listNodeTexts(root: WidgetNode): string[] {
  return listNodes(root).flatMap(({ props }) => props.text ?? []);
}
