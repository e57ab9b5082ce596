import { useMyJobRows } from './mine/useMyJobRows';

/** My Jobs as part of a scrolling screen: a courier who is suspended or switched off still finishes them. */
export function HeldJobs() {
  return useMyJobRows().rows;
}
