import type { OrderView } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { Button } from '@/components/ui';
import { valuesFromOrder } from '../request/draft';
import { useStartRequest } from '../request/useStartRequest';
import { routeOfPeople } from './people';
import { swapEnds } from './swapEnds';

export function SendBackCard({ order }: { order: OrderView }) {
  const { t } = useTranslation('handoff');
  const startRequest = useStartRequest();
  const there = valuesFromOrder(order);
  // The note gave directions for the way there.
  const back = { ...there, ...swapEnds(there), note: '' };
  return (
    <Card>
      <ListRow
        icon="corner-up-left"
        title={t('sendBack.title')}
        subtitle={t('sendBack.hint', { route: routeOfPeople(back) })}
      />
      <Button small variant="outline" label={t('sendBack.action')} onPress={() => startRequest(back)} />
    </Card>
  );
}
