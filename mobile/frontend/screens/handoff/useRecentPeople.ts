import { END_OF, PARTIES, type OrderSummary, type Spot } from '@quadhop/contract';
import { useMemo } from 'react';
import { usePagedQuery } from '@/hooks/useApiQuery';

export interface RecentPerson {
  name: string;
  phone: string;
  /** Where they were last met. */
  spot: Spot;
}

/** Each friend of these orders once, newest first. */
export function peopleIn(orders: OrderSummary[]): RecentPerson[] {
  const people = [...orders]
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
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
  const { items: active } = usePagedQuery('listOrders', { scope: 'active' });
  const { items: past } = usePagedQuery('listOrders', { scope: 'past' });
  return useMemo(() => peopleIn([...active, ...past]), [active, past]);
}
