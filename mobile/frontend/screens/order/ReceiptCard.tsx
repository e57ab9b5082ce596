import {
  formatCents,
  formatDistance,
  itemHold,
  overageCharge,
  settleDelivery,
  type OrderView,
} from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { AmountRow, Card } from '@/components/cards';
import { HoldRows } from '@/components/payment';
import { Divider, SectionTitle, Text } from '@/components/ui';

type Bill = NonNullable<OrderView['receipt']>;

/** Once the items are picked up, what the delivery will charge is known. */
function comingBill(order: OrderView): Bill | null {
  if (order.status !== 'picked_up') return null;
  const { captureCents, overageCents, itemChargeCents } = settleDelivery(order);
  const { feeCents, tipCents } = order;
  return {
    itemCents: itemChargeCents,
    feeCents,
    tipCents,
    refundCents: 0,
    totalCents: captureCents + overageCents,
  };
}

/** The hold, then the charge to come, then the itemized receipt. */
export function ReceiptCard({ order, unpaid }: { order: OrderView; unpaid: boolean }) {
  const { t } = useTranslation('order');
  const title = t(order.receipt ? 'money.receipt' : 'money.title');
  const bill = order.receipt ?? comingBill(order);
  const ended = t(unpaid ? 'money.totalUnpaid' : 'money.total');
  return (
    <Card label={title}>
      <SectionTitle title={title} />
      {bill ? (
        <BillRows order={order} bill={bill} totalLabel={order.receipt ? ended : t('money.atDelivery')} />
      ) : (
        <HoldRows
          price={order}
          extraCents={overageCharge(order.itemCostEstimateCents, order.costApprovedCents ?? 0)}
        />
      )}
    </Card>
  );
}

function BillRows({ order, bill, totalLabel }: { order: OrderView; bill: Bill; totalLabel: string }) {
  const { t } = useTranslation('order');
  const fee =
    order.status === 'cancelled'
      ? {
          label: t('money.cancelFee'),
          detail: t('money.cancelFeeDetail', { amount: formatCents(order.feeCents) }),
        }
      : { label: t('money.fee'), detail: formatDistance(order.distanceMeters) };
  const rows = [
    { label: t('money.items'), cents: bill.itemCents },
    { ...fee, cents: bill.feeCents },
    { label: t('money.tip'), cents: bill.tipCents },
    { label: t('money.refund'), cents: -bill.refundCents },
  ].filter(({ cents }) => cents !== 0);
  const leftOver = bill.feeCents < order.feeCents || bill.itemCents < itemHold(order.itemCostEstimateCents);
  const released = rows.length > 0 ? 'money.restReleased' : 'money.allReleased';

  return (
    <>
      {rows.map((row) => (
        <AmountRow key={row.label} {...row} />
      ))}
      {rows.length > 0 && <Divider />}
      <AmountRow total label={totalLabel} cents={bill.totalCents} />
      {leftOver && (
        <Text variant="caption" color="muted">
          {t(order.receipt ? released : 'money.restToRelease', { amount: formatCents(order.holdCents) })}
        </Text>
      )}
    </>
  );
}
