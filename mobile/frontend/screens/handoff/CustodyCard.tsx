import { custodyOf, wordCustody, type CustodyLine, type OrderView } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, CheckRow } from '@/components/cards';
import { Badge, Photo, Row, Strip, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { formatTime } from '@/services/time';
import { nameOf } from './people';

function Line({ order, line }: { order: OrderView; line: CustodyLine }) {
  const { t } = useTranslation('handoff');
  const sourceOf = usePhotoSource();
  const kind = line.kind === 'picked_up' ? 'item' : line.kind === order.outcome && 'dropoff';
  const photo = order.attachments.find((each) => each.byCourier && each.kind === kind);
  return (
    <>
      <CheckRow
        state={line.state}
        title={line.title}
        subtitle={line.detail}
        trailing={
          kind &&
          photo && <Photo size={56} source={sourceOf(photo.url)} label={t(`timeline.photo.${kind}`)} />
        }
      />
      {line.noCodeReason && (
        <Strip
          tone="warning"
          text={t('timeline.reason', { reason: t(`noCodeReason.${line.noCodeReason}`) })}
        />
      )}
    </>
  );
}

export function CustodyCard({ order }: { order: OrderView }) {
  const { t } = useTranslation('handoff');
  const { holder, lines } = wordCustody(custodyOf(order, useNow()), {
    names: {
      sender: nameOf(order, 'sender'),
      recipient: nameOf(order, 'recipient'),
      courier: order.courier?.firstName,
    },
    reader: order.ordererIs,
    fill: (phrase, values) => t(`custody.${phrase}`, values),
    clock: formatTime,
  });

  return (
    <Card label={t('timeline.title')}>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="section" role="heading" aria-level={2}>
          {t('timeline.title')}
        </Text>
        <Badge label={holder} />
      </Row>
      {lines.map((line, index) => (
        <Line key={index} order={order} line={line} />
      ))}
    </Card>
  );
}
