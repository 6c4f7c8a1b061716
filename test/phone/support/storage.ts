import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";

const setItem = jest.mocked(AsyncStorage.setItem);
const originalSetItem = setItem.getMockImplementation();

afterEach(() => void setItem.mockImplementation(originalSetItem));

/** Makes every write of the app's own fail, as on a full disk. */
export function failStorageWrites() {
  setItem.mockImplementation((key, value) =>
    key.startsWith("mohar/") ? Promise.reject(new Error("database or disk is full")) : originalSetItem(key, value),
  );
}

export const waitForStoredText = (text: string) =>
  waitFor(() =>
    expect(setItem).toHaveBeenCalledWith(expect.not.stringContaining("/copy/"), expect.stringContaining(text)),
  );
