import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { observable, type Observable } from './observable';

/** The part of AsyncStorage under one prefix. */
export function storageArea(name: string) {
  const prefix = `quadhop:${name}:`;
  let wiped = false;
  return {
    getItem: (key: string) => AsyncStorage.getItem(prefix + key),
    removeItem: (key: string) => AsyncStorage.removeItem(prefix + key),
    async setItem(key: string, text: string) {
      if (!wiped) await AsyncStorage.setItem(prefix + key, text);
    },
    /** Empties the area and gives the texts that it held. Saves that were still to come are dropped. */
    async wipe(): Promise<string[]> {
      wiped = true;
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      if (keys.length === 0) return [];
      const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key).catch(() => null)));
      await AsyncStorage.multiRemove(keys);
      return texts.filter((text) => text !== null);
    },
  };
}
export type StorageArea = ReturnType<typeof storageArea>;

/** Describes something kept across restarts. Raise `version` when older values must not be read. */
export interface Slot<T> {
  name: string;
  version: number;
  schema: z.ZodType<T>;
  /** Stands for a value that is missing, of another version, or refused by the schema. */
  empty: T;
}

/** `get` gives undefined until the value has been read. */
export interface Stored<T> extends Observable<T | undefined> {
  read(): Promise<T>;
  /** Changes apply in the order asked. Resolves once the value is on disk. */
  update(change: (value: T) => T): Promise<void>;
  set(value: T): Promise<void>;
}

function unwrap<T>(slot: Slot<T>, text: string | null): T {
  if (text === null) return slot.empty;
  try {
    const envelope = z.object({ version: z.literal(slot.version), value: z.unknown() });
    return slot.schema.parse(envelope.parse(JSON.parse(text)).value);
  } catch {
    return slot.empty;
  }
}

function openSlot<T>(area: StorageArea, slot: Slot<T>): Stored<T> {
  const { get, set: show, subscribe } = observable<T | undefined>(undefined);
  let value = slot.empty;
  const loaded = area
    .getItem(slot.name)
    .catch(() => null)
    .then((text) => {
      value = unwrap(slot, text);
      show(value);
    });

  async function update(change: (value: T) => T) {
    await loaded;
    value = change(value);
    show(value);
    await area.setItem(slot.name, JSON.stringify({ version: slot.version, value }));
  }

  return { get, subscribe, update, read: () => loaded.then(() => value), set: (next) => update(() => next) };
}

export interface SlotStorage {
  /** Everyone who opens a slot shares one value. */
  open<T>(slot: Slot<T>): Stored<T>;
  wipe: StorageArea['wipe'];
}

export function slotStorage(area: StorageArea): SlotStorage {
  const opened = new Map<string, unknown>();
  return {
    wipe: area.wipe,
    open<T>(slot: Slot<T>) {
      if (!opened.has(slot.name)) opened.set(slot.name, openSlot(area, slot));
      return opened.get(slot.name) as Stored<T>;
    },
  };
}
