import { formatCents, type AttachmentView, type JobView } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, InfoRow } from '@/components/cards';
import { TripMap } from '@/components/order';
import { spotLabel } from '@/components/places';
import { Photo, Row } from '@/components/ui';
import { END_ICONS, TYPE_ICONS } from '@/constants/icons';
import { dotted } from '@/services/words';
import { ordererName } from '../ends';
import { useJobPhoto } from '../hooks/useJobPhoto';

interface FactsProps {
  job: JobView;
  atPickup?: boolean;
}

function OrderPhoto({ photo: { url, kind }, wide }: { photo: AttachmentView; wide: boolean }) {
  const { t } = useTranslation('courier');
  return (
    <Photo source={useJobPhoto(url)} label={t(`job.photo.${kind}`)} wide={wide} size={wide ? 140 : 76} />
  );
}

export function Items({ job, atPickup = false }: FactsProps) {
  const { t } = useTranslation('courier');
  const photos = job.attachments.filter(({ byCourier }) => !byCourier);
  return (
    <Card>
      <InfoRow
        icon={TYPE_ICONS[job.type]}
        label={dotted(t(atPickup ? 'job.items' : 'job.carrying'), job.itemSize && t(`size.${job.itemSize}`))}
        value={job.description}
      />
      {!!job.note && (
        <InfoRow icon="edit-3" label={t('job.note', { name: ordererName(job) })} value={job.note} />
      )}
      {photos.length > 0 && (
        <Row wrap gap="sm">
          {photos.map((photo) => (
            <OrderPhoto key={photo.id} photo={photo} wide={atPickup && photos.length === 1} />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function Trip({ job, atPickup }: FactsProps) {
  const { t } = useTranslation('courier');
  const { dropoff, tipCents } = job;
  return (
    <>
      <TripMap order={job} />
      <Card>
        {atPickup && (
          <InfoRow
            icon={END_ICONS.dropoff}
            label={t('end.dropoff')}
            value={spotLabel(dropoff)}
            detail={job.recipientName}
          />
        )}
        <InfoRow
          icon="dollar-sign"
          label={t('job.payout')}
          value={dotted(
            formatCents(job.payoutCents),
            tipCents > 0 && t('open.withTip', { amount: formatCents(tipCents) }),
          )}
        />
      </Card>
    </>
  );
}
