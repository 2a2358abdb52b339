import { render } from "@testing-library/react-native";
import { DeferredContent } from "./DeferredContent";

test("renders the fallback and then the children", () => {
  const Content = jest.fn(() => null);

  render(
    <DeferredContent fallback={<Content name="fallback" />}>
      <Content name="children" />
    </DeferredContent>,
  );

  expect(Content.mock.calls.map(([props]) => props.name)).toEqual(["fallback", "children"]);
});
