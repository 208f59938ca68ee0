import AsyncStorage from "@react-native-async-storage/async-storage";
import SuperJSON from "superjson";
import { createRequiredContext } from "./createRequiredContext";

const KEY_PREFIX = "account:";

/** Small values of one account, erased at sign-out. Android cannot read a value over 2 MB. */
export class AccountStorage {
  private readonly prefix: string;
  private isClosed = false;

  constructor(readonly userId: string) {
    this.prefix = `${KEY_PREFIX}${userId}:`;
  }

  async getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(this.prefix + key);
  }

  async setItem(key: string, text: string): Promise<void> {
    if (!this.isClosed) await AsyncStorage.setItem(this.prefix + key, text);
  }

  async removeItem(key: string): Promise<void> {
    await AsyncStorage.removeItem(this.prefix + key);
  }

  async readValue<T>(key: string): Promise<T | null> {
    const text = await this.getItem(key);
    return text === null ? null : SuperJSON.parse<T>(text);
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.setItem(key, SuperJSON.stringify(value));
  }

  async readValuesByPrefix<T>(keyPrefix: string): Promise<T[]> {
    const keys = await listKeys(this.prefix + keyPrefix);
    const pairs = await AsyncStorage.multiGet(keys);
    return pairs.flatMap(([, text]) => (text === null ? [] : [SuperJSON.parse<T>(text)]));
  }

  /** Returns the function that closes it, so that a throttled save cannot land after sign-out. */
  open(): () => void {
    this.isClosed = false;
    return () => {
      this.isClosed = true;
    };
  }
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function eraseAccountStorage(): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(KEY_PREFIX));
}

export const [AccountStorageContext, useAccountStorage] =
  createRequiredContext<AccountStorage>("AccountStorageContext");
