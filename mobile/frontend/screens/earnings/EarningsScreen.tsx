import { formatCents, type EarningView, type PayoutView } from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/cards';
import { CardList } from '@/components/cards/CardList';
import { Segmented } from '@/components/forms';
import { Header, Screen } from '@/components/navigation';
import { Button, Column, SectionTitle, StateView, Strip } from '@/components/ui';
import { useApiQuery, usePagedQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOnline } from '@/hooks/useOnline';
import { usePaymentSetup } from '@/hooks/usePaymentSetup';
import { openTab } from '@/navigation/actions';
import { errorMessage } from '@/services/errorMessage';
import { queryState } from '@/services/queryState';
import { formatDay } from '@/services/time';
import { EarningRow, PayoutRow } from './rows';
import { Wallet } from './Wallet';

type Entry = EarningView | PayoutView;

function byDay(entries: Entry[]) {
  const days = new Map<string, Entry[]>();
  for (const entry of entries) {
    const day = formatDay(entry.createdAt);
    days.set(day, [...(days.get(day) ?? []), entry]);
  }
  return [...days];
}

function FailedPayout() {
  const { t } = useTranslation('courier');
  const online = useOnline();
  const setup = usePaymentSetup('payout_account');
  return (
    <Card>
      <Strip tone="danger" text={setup.error ? errorMessage(setup.error) : t('earnings.failed')} />
      <Button
        small
        label={t('earnings.update')}
        busy={setup.isPending}
        disabled={!online}
        onPress={() => setup.mutate()}
      />
    </Card>
  );
}

export function EarningsScreen() {
  const { t } = useTranslation('courier');
  const navigation = useAppNavigation();
  const [list, setList] = useState<'deliveries' | 'payouts'>('deliveries');
  const totals = useApiQuery('getEarningTotals');
  const deliveries = usePagedQuery('listEarnings');
  const payouts = usePagedQuery('listPayouts');

  const shown = { deliveries, payouts }[list];
  const tipCutCents = totals.data?.unrecoveredTipCutCents ?? 0;

  return (
    <Screen scroll={false} header={<Header title={t('earnings.title')} />}>
      <CardList
        data={byDay(shown.items)}
        keyExtractor={([day]) => `${list} ${day}`}
        renderItem={({ item: [day, entries] }) => (
          <Column gap="sm">
            <SectionTitle title={day} />
            <Card divided label={t(`earnings.${list}`)}>
              {entries.map((entry) =>
                'kind' in entry ? (
                  <EarningRow key={entry.id} earning={entry} />
                ) : (
                  <PayoutRow key={entry.id} payout={entry} />
                ),
              )}
            </Card>
          </Column>
        )}
        ListHeaderComponent={
          <Column>
            <Wallet totals={totals.data} />
            {payouts.items.some(({ status }) => status === 'failed') && <FailedPayout />}
            {tipCutCents > 0 && <Strip text={t('earnings.tipCuts', { amount: formatCents(tipCutCents) })} />}
            <Segmented
              label={t('earnings.lists')}
              options={(['deliveries', 'payouts'] as const).map((value) => ({
                value,
                label: t(`earnings.${value}`),
              }))}
              value={list}
              onChange={setList}
            />
          </Column>
        }
        ListEmptyComponent={
          <StateView
            {...queryState(shown)}
            empty={{
              icon: 'dollar-sign',
              title: t(list === 'payouts' ? 'earnings.noPayouts' : 'earnings.empty'),
              message: t('earnings.emptyHint'),
              action: {
                label: t('mine.browse'),
                onPress: () => openTab(navigation, 'Courier', { list: 'open' }),
              },
            }}
          />
        }
        ListFooterComponent={<StateView loading={shown.isFetchingNextPage} />}
        onEndReached={shown.loadMore}
        onRefresh={() => Promise.all([totals, deliveries, payouts].map((query) => query.refetch()))}
      />
    </Screen>
  );
}
