import { openStore } from "@ringlet/store/openStore";
import { dateChanged } from "@ringlet/store/today/todaySlice";
import { createTestServices } from "@ringlet/test/createTestServices";
import { render, screen } from "@testing-library/react-native";
import { Activity, memo } from "react";
import { Text } from "react-native";
import { Provider } from "react-redux";
import { useToday } from "./storeHooks";

const DateText = memo(({ color }) => <Text style={{ color }}>{useToday()}</Text>);

test("a selector returns a change made while its Activity was hidden", async () => {
  const store = await openStore(createTestServices());
  const renderTree = (mode, color) => (
    <Provider store={store}>
      <Activity mode={mode}>
        <DateText color={color} />
      </Activity>
    </Provider>
  );
  render(renderTree("hidden", "black"));
  screen.rerender(renderTree("hidden", "white"));
  store.dispatch(dateChanged("2030-01-01"));

  screen.rerender(renderTree("visible", "white"));

  expect(screen.getByText("2030-01-01")).toBeOnTheScreen();
});
