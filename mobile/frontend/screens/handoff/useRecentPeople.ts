import { END_OF, PARTIES, toMillis, type OrderSummary, type Spot } from '@quadhop/contract';
import { useMemo } from 'react';
import { usePagedQuery } from '@/hooks/useApiQuery';

const KEPT_FRESH_BY_HOME = { staleTime: Infinity, refetchInterval: false } as const;

export interface RecentPerson {
  name: string;
  phone: string;
  /** Where they were last met. */
  spot: Spot;
}

/** Each friend of these orders once, newest first. */
export function peopleIn(orders: OrderSummary[]): RecentPerson[] {
  const people = [...orders]
    .sort((a, b) => toMillis(b.createdAt) - toMillis(a.createdAt))
    .flatMap((order) =>
      PARTIES.flatMap((party) => {
        const [name, phone] = [order[`${party}Name`], order[`${party}Phone`]];
        return name && phone && party !== order.ordererIs
          ? [{ name, phone, spot: order[END_OF[party]] }]
          : [];
      }),
    );
  return people.filter((person) => person === people.find(({ phone }) => phone === person.phone));
}

/** Read from the user's own orders, so there is no second list of their friends to keep or delete. */
export function useRecentPeople(): RecentPerson[] {
  const { items: active } = usePagedQuery('listOrders', { scope: 'active' }, KEPT_FRESH_BY_HOME);
  const { items: past } = usePagedQuery('listOrders', { scope: 'past' }, KEPT_FRESH_BY_HOME);
  return useMemo(() => peopleIn([...active, ...past]), [active, past]);
}
