import { useSyncExternalStore } from 'react';
import { useAccount, useSession } from '@/context/SessionContext';
import type { Slot, SlotStorage } from '@/services/storage';

function useSlot<T>(storage: SlotStorage, slot: Slot<T>) {
  const stored = storage.open(slot);
  return [useSyncExternalStore(stored.subscribe, stored.get), stored] as const;
}

/** A value that this account keeps on the device (undefined while it is read), and the means to change it. */
export const useStored = <T>(slot: Slot<T>) => useSlot(useAccount().storage, slot);

/** The same for a value that is nobody's, and that every user of the phone may see. */
export const useDeviceStored = <T>(slot: Slot<T>) => useSlot(useSession().deviceStorage, slot);
