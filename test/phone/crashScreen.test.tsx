import { render } from "@testing-library/react-native";
import { Share } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { CrashScreen } from "../../components/shell/CrashScreen";
import { pressButton } from "./support/actions";

test("the crash screen shares the app's version and the error's stack", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const error = new TypeError("lines is undefined");
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <CrashScreen error={error} retry={jest.fn()} />
    </SafeAreaInsetsContext>,
  );

  await pressButton("Share error details");

  const [{ message }] = share.mock.lastCall;
  expect(message).toMatch(/^Mohar \d+\.\d+\.\d+ on (ios|android)/);
  expect(message).toContain(error.stack);
});
