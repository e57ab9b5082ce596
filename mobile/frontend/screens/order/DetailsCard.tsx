import type { AttachmentView, OrderView } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, InfoRow } from '@/components/cards';
import { spotLabel } from '@/components/places';
import { Column, Photo, Row, Text } from '@/components/ui';
import { END_ICONS } from '@/constants/icons';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { formatTime } from '@/services/time';

const PHOTO_SIZE = 76;

export function DetailsCard({ order }: { order: OrderView }) {
  const { t } = useTranslation(['order', 'request']);
  const sourceOf = usePhotoSource();
  // Between two people, the courier's photos are shown with the hand-offs that they prove.
  const photos = order.attachments.filter(({ byCourier }) => !byCourier || order.type !== 'person_to_person');
  const captionOf = ({ kind }: AttachmentView) =>
    t(`details.photo.${kind === 'dropoff' && order.outcome === 'returned' ? 'returned' : kind}`);

  return (
    <Card label={t('details.label')}>
      <InfoRow icon="file-text" label={t('details.items')} value={order.description} />
      <InfoRow
        icon={END_ICONS.pickup}
        label={t('request:route.pickup.label')}
        value={spotLabel(order.pickup)}
      />
      <InfoRow
        icon={END_ICONS.dropoff}
        label={t('request:route.dropoff.label')}
        value={spotLabel(order.dropoff)}
      />
      {!!order.readyAt && (
        <InfoRow icon="clock" label={t('details.ready')} value={formatTime(order.readyAt)} />
      )}
      {!!order.note && <InfoRow icon="edit-3" label={t('details.note')} value={order.note} />}
      {!order.endedAt && (
        <InfoRow
          icon="user-x"
          label={t('request:ifAbsent.label')}
          value={t(`request:ifAbsent.${order.ifAbsent}`)}
        />
      )}
      {photos.length > 0 && (
        <Row wrap gap="sm" align="flex-start">
          {photos.map((photo) => (
            <Column key={photo.id} gap="xs" align="center">
              <Photo size={PHOTO_SIZE} source={sourceOf(photo.url)} label={captionOf(photo)} />
              <Text variant="caption" color="muted" aria-hidden>
                {captionOf(photo)}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}
