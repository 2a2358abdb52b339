import { render } from "@testing-library/react-native";
import { DeferredContent } from "./DeferredContent";

test("renders the fallback and then the children", () => {
  const renderedNames = [];
  function Probe({ name }) {
    renderedNames.push(name);
    return null;
  }

  render(
    <DeferredContent fallback={<Probe name="fallback" />}>
      <Probe name="children" />
    </DeferredContent>,
  );

  expect(renderedNames).toEqual(["fallback", "children"]);
});
