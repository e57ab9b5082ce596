import { firstName, type JobView, type Party, type Spot } from '@quadhop/contract';
import { i18n } from '@/locales';

/** Where a courier goes next for a job, and whom they deal with there. */
export interface End {
  kind: 'pickup' | 'dropoff' | 'return';
  party: Party;
  spot: Spot;
  /** The sender or recipient of an item; for any other job, the orderer. */
  name: string;
  phone: string | undefined;
}

export const ordererName = (job: JobView): string =>
  job.orderer?.firstName ?? i18n.t('courier:job.theOrderer');

export function endOf(job: JobView, kind: End['kind']): End {
  const party = kind === 'dropoff' ? 'recipient' : 'sender';
  const person = job[`${party}Name`];
  return {
    kind,
    party,
    spot: kind === 'dropoff' ? job.dropoff : job.pickup,
    name: person ? firstName(person) : ordererName(job),
    phone: job[`${party}Phone`] ?? job.orderer?.phone,
  };
}

/** "Pick up at North Dining", "Hand to Alex" */
export function taskAt(job: JobView, { kind, name, spot }: End): string {
  const manner = job.type === 'person_to_person' ? 'person' : 'place';
  return i18n.t(`courier:task.${manner}.${kind}`, { name, place: spot.name });
}
