import { render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";

test("the production entry names the settings that are missing", () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = "any-key";
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("../../index");
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();

  render(<Root />);

  const listedNames = screen.getAllByText(/^EXPO_PUBLIC_/).map((text) => text.props.children);
  expect(listedNames).toEqual(["EXPO_PUBLIC_FIREBASE_PROJECT_ID", "EXPO_PUBLIC_FIREBASE_APP_ID"]);
});
