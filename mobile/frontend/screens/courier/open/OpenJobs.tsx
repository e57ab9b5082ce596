import { hasPassed, isRefusal, LIMITS, minutesUntil } from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/cards/CardList';
import { Column, StateView, Strip } from '@/components/ui';
import { useDialog } from '@/context/DialogContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { errorMessage } from '@/services/errorMessage';
import { queryState } from '@/services/queryState';
import { useJobAction } from '../hooks/useJobAction';
import { JobCard } from './JobCard';
import { Ranking } from './Ranking';
import type { OpenJobsState } from './useOpenJobs';

/** Scrolled past the controls, the cards in view stay put as others come and go. */
const CONTROLS_HEIGHT = 160;

export function OpenJobs({ open, held }: { open: OpenJobsState; held: number }) {
  const { t } = useTranslation('courier');
  const navigation = useAppNavigation();
  const dialog = useDialog();
  const online = useOnline();
  const [scrolled, setScrolled] = useState(false);
  const paused = !hasPassed(useMe().acceptsPausedUntil ?? 0, open.now);
  const full = held >= LIMITS.activeJobs;

  const accept = useJobAction('acceptJob', {
    onSuccess({ id }) {
      open.remove(id);
      navigation.navigate('Job', { id });
    },
    onError(error, id) {
      if (isRefusal(error, 'already_taken', 'job_unavailable', 'not_found')) open.remove(id);
      void dialog.error(
        isRefusal(error, 'already_taken')
          ? { title: error.message, message: t('open.takenHint') }
          : { title: t('open.notAccepted'), message: errorMessage(error) },
      );
    },
  });

  return (
    <CardList
      data={open.ranked}
      keyExtractor={({ card }) => card.id}
      renderItem={({ item: { card, metersAway, extraMinutes } }) => (
        <JobCard
          card={card}
          minutesLeft={minutesUntil(card.expiresAt, open.now)}
          metersAway={open.position.source === 'device' && !open.headingTo ? metersAway : null}
          extraMinutes={extraMinutes}
          disabled={full || paused || !online || accept.isPending}
          busy={accept.isPending && accept.variables.id === card.id}
          onAccept={accept.mutate}
        />
      )}
      ListHeaderComponent={
        <Column>
          <Ranking open={open} />
          {paused && (
            <Strip
              tone="warning"
              icon="pause-circle"
              text={t('open.paused', { max: LIMITS.giveBacksPerDay })}
            />
          )}
          {full && !paused && <Strip icon="layers" text={t('open.full', { max: LIMITS.activeJobs })} />}
        </Column>
      }
      ListEmptyComponent={
        <StateView
          {...queryState(open.query)}
          empty={{ icon: 'navigation', title: t('open.empty'), message: t('open.emptyHint') }}
        />
      }
      onRefresh={open.query.refetch}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > CONTROLS_HEIGHT)}
      maintainVisibleContentPosition={{ disabled: !scrolled }}
    />
  );
}
