require("react-native-gesture-handler/jestSetup");

// The native side of each library is replaced by the mock that the library ships.
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// React Native's ScrollView mock has no native tag, and Reanimated warns without one.
require("react-native").ScrollView.prototype.getScrollableNode.mockReturnValue(1);

// A warning from React, Redux or React Navigation fails the test that caused it.
beforeEach(() => {
  jest
    .spyOn(console, "error")
    .mockImplementation(() => {})
    .mockClear();
  jest
    .spyOn(console, "warn")
    .mockImplementation(() => {})
    .mockClear();
});

afterEach(() => {
  jest.clearAllTimers();
  expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]);
});
