import { formatPhone, type JobView } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, InfoRow } from '@/components/cards';
import { spotLabel } from '@/components/places';
import { IconButton, Row } from '@/components/ui';
import { END_ICONS } from '@/constants/icons';
import { useDevice } from '@/context/DeviceContext';
import { useDialog } from '@/context/DialogContext';
import { PresenceStrip } from '@/screens/handoff/PresenceStrip';
import { formatTime } from '@/services/time';
import { dotted, ratingOf } from '@/services/words';
import type { End } from '../ends';

export function StopCard({ job, end: { kind, party, spot, name, phone } }: { job: JobView; end: End }) {
  const { t } = useTranslation('courier');
  const { apps } = useDevice();
  const dialog = useDialog();
  const orderer = job.type === 'person_to_person' ? null : job.orderer;
  const orShow = (message: string) => () => dialog.error({ title: t('job.noApp'), message });

  return (
    <Card>
      <InfoRow
        icon={END_ICONS[kind]}
        label={t(`end.${kind}`)}
        value={spotLabel(spot)}
        detail={kind === 'pickup' && job.readyAt ? t('readyAt', { time: formatTime(job.readyAt) }) : null}
        trailing={
          <IconButton
            icon="navigation"
            label={t('job.directions')}
            onPress={() => apps.directions({ lat: spot.lat, lng: spot.lng }).catch(orShow(spotLabel(spot)))}
          />
        }
      />
      {!!phone && (
        <InfoRow
          icon="user"
          label={t(`job.person.${orderer ? 'orderer' : party}`)}
          value={orderer ? dotted(name, ratingOf(orderer)) : (job[`${party}Name`] ?? name)}
          lines={1}
          trailing={
            <Row gap="sm">
              <IconButton
                icon="phone"
                label={t('job.call', { name })}
                onPress={() => apps.call(phone).catch(orShow(formatPhone(phone)))}
              />
              <IconButton
                icon="message-square"
                label={t('job.text', { name })}
                onPress={() => apps.text(phone).catch(orShow(formatPhone(phone)))}
              />
            </Row>
          }
        />
      )}
      <PresenceStrip order={job} party={party} />
    </Card>
  );
}
