import { format } from "node:util";
import { configure } from "@testing-library/react-native";
import { terminateApp } from "./app";
import { resetDevice } from "./device";

// The first call of a callable starts a worker in the Functions emulator, and a file's first render loads most modules.
configure({ asyncUtilTimeout: 45_000 });

const consoleError = jest.spyOn(console, "error");

beforeEach(async () => {
  // Responses from the emulators update the UI at arbitrary times, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  await resetDevice();
});

afterEach(async () => {
  await terminateApp();
  expect(consoleError.mock.calls.map((parameters) => format(...parameters))).toEqual([]);
});
