import { formatCents, isRefusal, quoteTrip, totalHold, type Output } from '@quadhop/contract';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Card } from '@/components/cards';
import { Header, Screen } from '@/components/navigation';
import { CardRow, DebtCard, HoldRows, needsAnotherCard, TipPicker } from '@/components/payment';
import { EmptyState, SectionTitle, Strip } from '@/components/ui';
import { useJustShown } from '@/hooks/useJustShown';
import { useLocations } from '@/hooks/useLocations';
import { useCampus, useMe } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { usePaymentSetup } from '@/hooks/usePaymentSetup';
import { i18n } from '@/locales';
import type { ScreenProps } from '@/navigation/params';
import { errorMessage } from '@/services/errorMessage';
import { ClosedCampusStrip } from './ClosedCampusStrip';
import type { Draft } from './draft';
import { orderRequest, type FinishedValues } from './orderRequest';
import { PriceBar } from './PriceBar';
import { TypedEstimate } from './requestRules';
import { RequestSummary } from './RequestSummary';
import { useDraft } from './useDraft';
import { usePlaceOrder } from './usePlaceOrder';

export function CheckoutScreen({ route, navigation }: ScreenProps<'Checkout'>) {
  const { type } = route.params;
  const { t } = useTranslation(['request', 'common']);
  const campus = useCampus();
  const { draft } = useDraft(type);
  const header = <Header back title={t('checkout.title')} subtitle={t(`common:orderType.${type}`)} />;
  const edit = () => navigation.popTo('NewRequest', { type });
  if (!draft) return <Screen header={header} />;

  const { pickup, dropoff } = draft.values;
  const quote = pickup && dropoff && quoteTrip(campus, pickup, dropoff);
  if (quote)
    return (
      <Checkout
        header={header}
        draft={draft}
        values={{ ...draft.values, pickup, dropoff }}
        formQuote={quote}
        onEdit={edit}
      />
    );
  return (
    <Screen header={header}>
      <EmptyState
        icon="edit-3"
        title={t('checkout.unfinished')}
        message={t('checkout.unfinishedHint')}
        action={{ label: t('checkout.editLabel'), onPress: edit }}
      />
    </Screen>
  );
}

function explain(error: unknown): string {
  if (!isRefusal(error)) return errorMessage(error);
  const { code, amountCents, message } = error.body;
  if (code === 'action_required') return i18n.t('request:checkout.bankUnconfirmed');
  if (code !== 'amount_changed' || amountCents === undefined) return message;
  return i18n.t('request:checkout.amountChanged', { amount: formatCents(amountCents) });
}

interface CheckoutProps {
  header: ReactNode;
  draft: Draft;
  values: FinishedValues;
  formQuote: Output<'quote'>;
  onEdit(): void;
}

function Checkout({ header, draft, values, formQuote, onEdit }: CheckoutProps) {
  const { t } = useTranslation('request');
  const { card, debts } = useMe();
  const campus = useCampus();
  const online = useOnline();
  // "Place order" appears under the finger that tapped "Go to checkout".
  const justShown = useJustShown();
  const scroller = useRef<ScrollView>(null);
  const { data: locations = [] } = useLocations();
  const { change } = useDraft(values.type);
  const { place, isPending, error, reset, requoted } = usePlaceOrder(draft);
  const addCard = usePaymentSetup('card');
  const [tipUnreadable, setTipUnreadable] = useState(false);

  const itemCostEstimateCents = TypedEstimate.safeParse(values.estimate).data ?? 0;
  const price = { ...(requoted ?? formQuote), itemCostEstimateCents, tipCents: draft.tipCents };
  const failure = card ? error : addCard.error;
  const inDoubt = draft.unanswered && !isPending && !isRefusal(failure);

  useEffect(() => {
    if (needsAnotherCard(error)) scroller.current?.scrollToEnd();
  }, [error]);

  function changeTip(tipCents: number | null) {
    setTipUnreadable(tipCents === null);
    if (tipCents !== null) void change({ tipCents });
    if (isRefusal(error, 'amount_changed')) reset();
  }

  const placing = {
    label: t('checkout.place'),
    busy: isPending,
    disabled: justShown || !online || !campus.active || tipUnreadable || debts.length > 0,
    onPress: () => place(orderRequest(draft.key, values, price, locations)),
  };
  const addingCard = {
    label: t('card.add'),
    busy: addCard.isPending,
    disabled: !online,
    onPress: () => addCard.mutate(undefined, { onSuccess: reset }),
  };
  const footer = (
    <>
      {inDoubt && <Strip tone="warning" text={t('checkout.unanswered')} />}
      {failure && !inDoubt && <Strip tone="danger" text={explain(failure)} />}
      <PriceBar
        label={t('checkout.total')}
        amount={formatCents(totalHold(price))}
        caption={t('checkout.heldNow')}
        action={card ? placing : addingCard}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scroller}>
      <ClosedCampusStrip />
      {debts.map((debt) => (
        <DebtCard key={debt.id} debt={debt} />
      ))}
      <RequestSummary values={values} locked={isPending} onEdit={onEdit} />
      <SectionTitle title={t('checkout.tipTitle')} hint={t('checkout.tipHint')} />
      <TipPicker startCents={draft.tipCents} disabled={isPending} onChange={changeTip} />
      <Card label={t('checkout.price')}>
        <HoldRows price={price} />
      </Card>
      <Strip
        icon="shield"
        text={t(itemCostEstimateCents > 0 ? 'checkout.chargedForItems' : 'checkout.chargedAtDelivery')}
      />
      {card && debts.length === 0 && (
        <Card>
          <CardRow onChanged={reset} />
        </Card>
      )}
    </Screen>
  );
}
