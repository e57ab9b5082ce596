import { randomUUID } from 'expo-crypto';

/** For a write's key, and for the ids that the app makes. */
export const newKey = (): string => randomUUID();
