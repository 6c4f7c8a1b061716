import AsyncStorage from "@react-native-async-storage/async-storage";
import type * as z from "zod";

/** Values of one shape under one prefix of the phone's storage. What cannot be read as that shape counts as absent. */
export function createJsonStore<T>(prefix: string, schema: z.ZodType<T>) {
  const keys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

  async function get(name: string): Promise<T | null> {
    try {
      return schema.parse(JSON.parse((await AsyncStorage.getItem(prefix + name)) ?? ""));
    } catch {
      return null;
    }
  }

  async function entries(): Promise<[name: string, value: T][]> {
    const names = (await keys()).map((key) => key.slice(prefix.length));
    const pairs = await Promise.all(names.map(async (name): Promise<[string, T | null]> => [name, await get(name)]));
    return pairs.filter((pair): pair is [string, T] => pair[1] !== null);
  }

  return {
    get,
    entries,
    all: async () => (await entries()).map(([, value]) => value),
    put: (name: string, value: T) => AsyncStorage.setItem(prefix + name, JSON.stringify(value)),
    remove: (name: string) => AsyncStorage.removeItem(prefix + name),
    clear: async () => void (await Promise.all((await keys()).map((key) => AsyncStorage.removeItem(key)))),
  };
}

export type JsonStore<T> = ReturnType<typeof createJsonStore<T>>;
