import { campusesForEmail, type College, type Me } from '@quadhop/contract';

export type NextStep = 'join' | 'mismatch' | 'waitlist' | 'waiting';

export const acceptsAddress = (college: College, email: string, colleges: readonly College[]): boolean =>
  campusesForEmail(email, colleges).some(({ id }) => id === college.id);

/** What stands between this person and this college. */
export function nextStepFor(me: Me, college: College, colleges: readonly College[]): NextStep {
  if (!college.active) return me.waitlistCampusIds.includes(college.id) ? 'waiting' : 'waitlist';
  return acceptsAddress(college, me.email, colleges) ? 'join' : 'mismatch';
}
