import { formatCents } from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, InfoRow, ListRow } from '@/components/cards';
import { spotLabel } from '@/components/places';
import { Badge, Button, PhotoViewer, Row, Text } from '@/components/ui';
import { circle } from '@/components/ui/IconCircle';
import { END_ICONS, TYPE_ICONS } from '@/constants/icons';
import { useTheme } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { PresenceStrip } from '@/screens/handoff/PresenceStrip';
import { formatTime } from '@/services/time';
import { dotted } from '@/services/words';
import { taskAt } from '../ends';
import { useJobPhoto } from '../hooks/useJobPhoto';
import type { Stop } from '../hooks/useStops';

function StopNumber({ number }: { number: number }) {
  const { colors, tones } = useTheme();
  const next = number === 1;
  return (
    <View style={[circle(36), { backgroundColor: next ? colors.primary : tones.info.tint }]}>
      <Text variant="section" color={next ? 'onPrimary' : 'info'} maxFontSizeMultiplier={1.4}>
        {number}
      </Text>
    </View>
  );
}

function TicketButton({ path }: { path: string }) {
  const { t } = useTranslation('courier');
  const source = useJobPhoto(path);
  const [shown, setShown] = useState(false);
  return (
    <>
      <Button
        small
        variant="outline"
        icon="maximize-2"
        label={t('mine.ticket')}
        onPress={() => setShown(true)}
        style={styles.grow}
      />
      <PhotoViewer
        visible={shown}
        source={source}
        label={t('job.photo.ticket')}
        onClose={() => setShown(false)}
      />
    </>
  );
}

export function NextStop({ stop: { job, end } }: { stop: Stop }) {
  const { t } = useTranslation(['courier', 'common']);
  const navigation = useAppNavigation();
  const task = taskAt(job, end);
  const place = spotLabel(end.spot);
  const atPickup = end.kind === 'pickup';
  const ticket = atPickup && job.attachments.find(({ kind }) => kind === 'ticket');
  const notes = [
    atPickup && job.readyAt && t('readyAt', { time: formatTime(job.readyAt) }),
    job.unreadCount > 0 && t('mine.unread', { count: job.unreadCount }),
    job.moves.length > 0 && !job.refused && t('sync.pickupWaiting'),
  ].flatMap((note) => note || []);

  return (
    <Card label={t('mine.stop', { number: 1, task })}>
      <ListRow
        leading={<StopNumber number={1} />}
        title={task}
        subtitle={t('mine.next')}
        lines={3}
        trailing={<Text variant="section">{formatCents(job.payoutCents)}</Text>}
      />
      {!task.endsWith(place) && (
        <InfoRow icon={END_ICONS[end.kind]} label={t(`end.${end.kind}`)} value={place} />
      )}
      <InfoRow
        icon={TYPE_ICONS[job.type]}
        label={t(`common:orderType.${job.type}`)}
        value={job.description}
        lines={2}
      />
      <PresenceStrip order={job} party={end.party} />
      {notes.length > 0 && (
        <Row wrap gap="xs">
          {notes.map((note) => (
            <Badge key={note} label={note} />
          ))}
        </Row>
      )}
      <Row wrap gap="sm">
        {ticket && <TicketButton path={ticket.url} />}
        <Button
          small
          label={t('mine.open')}
          onPress={() => navigation.navigate('Job', { id: job.id })}
          style={styles.grow}
        />
      </Row>
    </Card>
  );
}

export function LaterStop({ stop: { job, end, doneAt }, number }: { stop: Stop; number: number }) {
  const { t } = useTranslation('courier');
  const navigation = useAppNavigation();
  const task = taskAt(job, end);
  const about =
    end.kind === 'pickup' && job.type !== 'person_to_person' ? job.description : spotLabel(end.spot);
  return (
    <Card label={t('mine.stop', { number, task })} onPress={() => navigation.navigate('Job', { id: job.id })}>
      <ListRow
        chevron
        leading={<StopNumber number={number} />}
        title={task}
        subtitle={dotted(t('mine.around', { time: formatTime(doneAt) }), about)}
        lines={2}
      />
      {job.unreadCount > 0 && (
        <Row>
          <Badge label={t('mine.unread', { count: job.unreadCount })} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
