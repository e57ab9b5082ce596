import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { Card } from '@/components/cards';
import { Header, Screen } from '@/components/navigation';
import { AfterPaint, Button, Column, IconButton, Row, SectionTitle, Strip } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { PrefetchChat } from '@/screens/chat/PrefetchChat';
import { haptics } from '@/services/haptics';
import type { HeldJob } from '@/services/jobs/moves';
import { formatTime } from '@/services/time';
import { dotted } from '@/services/words';
import { ordererName, taskAt, type End } from '../ends';
import { useMyJobs } from '../hooks/useMyJobs';
import { useStops } from '../hooks/useStops';
import type { TapFields } from '../hooks/useTap';
import { StopCard } from './StopCard';

export interface StepProps {
  job: HeldJob;
  sending: boolean;
  onTap(fields: TapFields): void;
}

export interface Task {
  title: string;
  body: ReactNode;
}

interface StepScreenProps extends StepProps {
  end: End;
  /** What to know before the tasks. */
  intro: ReactNode;
  tasks: (Task | null)[];
  action: { label: string; disabled?: boolean };
  /** Gives the tap, or null after marking what is missing. */
  read(): TapFields | null;
  children: ReactNode;
}

export function JobHeader({ job, title, subtitle }: { job: HeldJob; title: string; subtitle?: string }) {
  const { t } = useTranslation('courier');
  const navigation = useAppNavigation();
  const count = job.unreadCount;
  const chat = (
    <IconButton
      icon="message-circle"
      variant="header"
      label={dotted(t('job.chat', { name: ordererName(job) }), count > 0 && t('mine.unread', { count }))}
      badge={count}
      onPress={() => navigation.navigate('Chat', { id: job.id })}
    />
  );
  return <Header back title={title} subtitle={subtitle} trailing={chat} />;
}

/** One stop of a job: where it is, what to do there, and the one button that says it is done. */
export function StepScreen({
  job,
  end,
  intro,
  tasks,
  action,
  read,
  sending,
  onTap,
  children,
}: StepScreenProps) {
  const { t } = useTranslation(['courier', 'common']);
  const navigation = useAppNavigation();
  const stops = useStops(useMyJobs().jobs);
  const scroller = useRef<ScrollView>(null);
  const tasksTop = useRef(0);

  const number = stops.findIndex((stop) => stop.job.id === job.id && stop.end.kind === end.kind) + 1;
  const place = stops.length > 1 ? t('job.stopOf', { number, count: stops.length }) : t('job.lastStop');
  const subtitle = number > 0 ? place : t(`common:orderType.${job.type}`);
  const earlier = number > 1 && stops[0];
  const shown = tasks.filter((task) => task !== null);
  const { refused } = job;
  const unsentPickup = end.kind !== 'pickup' && job.moves.find(({ kind }) => kind === 'pickUp');

  function submit() {
    const fields = read();
    if (fields) return onTap(fields);
    haptics.error();
    scroller.current?.scrollTo({ y: tasksTop.current - space.md });
  }

  return (
    <Screen
      scrollRef={scroller}
      header={<JobHeader job={job} title={taskAt(job, end)} subtitle={subtitle} />}
      footer={
        <>
          {refused?.refusal && (
            <Strip
              tone="warning"
              text={`${t(`sync.refused.${refused.kind}`)}. ${refused.refusal.code === 'wrong_code' ? t('sync.fixCode') : refused.refusal.message}`}
            />
          )}
          <Row wrap gap="sm" align="stretch">
            {unsentPickup && (
              <Button
                small
                disabled
                variant="outline"
                label={t('sync.waiting')}
                aria-label={t('sync.pickupWaiting')}
                onPress={submit}
              />
            )}
            <Button {...action} busy={sending} onPress={submit} style={styles.action} />
          </Row>
        </>
      }
    >
      {job.stalled && job.moves.length === 0 && (
        <Strip tone="warning" text={t('job.stalled', { name: ordererName(job) })} />
      )}
      {unsentPickup && (
        <Strip
          icon="upload-cloud"
          text={t('sync.pickupSaved', { time: formatTime(unsentPickup.tappedAt) })}
        />
      )}
      {earlier && (
        <Strip
          icon="map"
          text={t('job.firstStop', { task: taskAt(earlier.job, earlier.end) })}
          trailing={
            <Button
              variant="text"
              label={t('job.go')}
              onPress={() => navigation.replace('Job', { id: earlier.job.id })}
            />
          }
        />
      )}
      <StopCard job={job} end={end} />
      {intro}
      <Column
        onLayout={({ nativeEvent }) => (tasksTop.current = nativeEvent.layout.y)}
        // Removing a photo now would delete it under its upload.
        style={sending && styles.locked}
      >
        {shown.map(({ title, body }, index) => (
          <Card key={title}>
            <SectionTitle
              title={shown.length > 1 ? t('step.numbered', { number: index + 1, title }) : title}
            />
            {body}
          </Card>
        ))}
      </Column>
      {children}
      <Button
        variant="text"
        label={t('job.report')}
        onPress={() => navigation.navigate('Report', { orderId: job.id })}
      />
      <AfterPaint>
        <PrefetchChat id={job.id} />
      </AfterPaint>
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 }, locked: { pointerEvents: 'none' } });
