import { formatCents, type EventKind, type EventView, type OrderView } from '@quadhop/contract';
import { isSameDay } from 'date-fns/isSameDay';
import { View } from 'react-native';
import { Card } from '@/components/cards';
import { Column, Row, SectionTitle, Text } from '@/components/ui';
import { makeStyles, space } from '@/constants/theme';
import { i18n } from '@/locales';
import { formatDay, formatTime } from '@/services/time';
import { courierName } from './turn';

const t = i18n.getFixedT(null, 'order');

/** A person-to-person order has these under "Who has it". */
const TOLD_AS_CUSTODY: EventKind[] = [
  'accepted',
  'released',
  'picked_up',
  'nobody_there',
  'delivered',
  'cancelled',
  'expired',
];

function describe(
  { kind, actor, amountCents = 0, giveBackReason, outcome }: EventView,
  name: string,
): string {
  switch (kind) {
    case 'delivered':
      return t(`timeline.${outcome ?? 'handed_over'}`, { name });
    case 'cancelled':
      return t(actor === 'operator' ? 'timeline.closed' : 'timeline.cancelled');
    case 'released':
      if (actor === 'courier')
        return t('timeline.givenBack', { reason: t(`giveBack.${giveBackReason ?? 'other'}`) });
      return t(actor === 'orderer' ? 'timeline.releasedByYou' : 'timeline.releasedByUs');
    default:
      return t(`timeline.${kind}`, { name, amount: formatCents(amountCents) });
  }
}

export function Timeline({ order }: { order: OrderView }) {
  const styles = useStyles();
  const betweenPeople = order.type === 'person_to_person';
  const { events } = order;
  const shown = events.filter(({ kind }) => !(betweenPeople && TOLD_AS_CUSTODY.includes(kind)));
  if (betweenPeople && shown.length <= 1) return null;
  // What came before the last release was another courier's doing.
  const lastRelease = events.map(({ kind }) => kind).lastIndexOf('released');

  return (
    <Card label={t('timeline.title')}>
      <SectionTitle title={t('timeline.title')} hint={formatDay(order.createdAt)} />
      <View role="list">
        {shown.map((event) => {
          const index = events.indexOf(event);
          const latest = event === shown.at(-1);
          return (
            <Row key={index} role="listitem" accessible align="stretch">
              <View style={styles.track}>
                <View style={[styles.dot, latest && styles.latest]} />
                {!latest && <View style={styles.line} />}
              </View>
              <Column fill style={!latest && styles.spaced}>
                <Text weight={latest ? 'semibold' : 'regular'}>
                  {describe(event, index < lastRelease ? t('timeline.formerCourier') : courierName(order))}
                </Text>
              </Column>
              <Text variant="caption" color="muted" align="right" style={styles.time}>
                {!isSameDay(event.at, order.createdAt) && `${formatDay(event.at)}\n`}
                {formatTime(event.at)}
              </Text>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const DOT = 10;

const useStyles = makeStyles(({ colors }) => ({
  track: { alignItems: 'center', top: DOT / 2 },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, backgroundColor: colors.border },
  latest: { backgroundColor: colors.brand },
  line: { flex: 1, width: 2, backgroundColor: colors.rule },
  spaced: { paddingBottom: space.md },
  time: { paddingTop: 2 },
}));
