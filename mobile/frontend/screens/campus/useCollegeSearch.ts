import type { College } from '@quadhop/contract';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import type { Directory } from '@/services/backend';
import { buildIndex, searchColleges, type CollegeIndex } from '@/services/collegeSearch';
import { observable } from '@/services/observable';

/** It outlives the screen, which is opened again after sign-up. */
const built = observable<{ index?: CollegeIndex; isWhole: boolean }>({ isWhole: false });
let latest: Directory | undefined;

/** An older index serves while a newer one is being built. */
async function indexOnce(directory: Directory) {
  if (latest && latest.etag === directory.etag) return;
  latest = directory;
  const whole = await buildIndex(directory.colleges, (index) => {
    if (!built.get().index) built.set({ index, isWhole: false });
  });
  if (latest === directory) built.set({ index: whole, isWhole: true });
}

/** Until `isWhole`, smaller colleges may still be missing from what is found. */
export function useCollegeSearch(
  directory: Directory,
  query: string,
): { found: College[]; isWhole: boolean } {
  const suggested = useAfterPaint();
  useEffect(() => {
    if (suggested) void indexOnce(directory);
  }, [directory, suggested]);

  const state = useSyncExternalStore(built.subscribe, built.get);
  return useMemo(
    () => ({ found: state.index ? searchColleges(state.index, query) : [], isWhole: state.isWhole }),
    [state, query],
  );
}
