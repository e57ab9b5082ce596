import { campusesForEmail, type College } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, InfoRow } from '@/components/cards';
import { Button, EmptyState, FailureStrip, Sheet, Strip } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { largestFirst } from '@/services/collegeSearch';
import { whereabouts } from './CollegeRow';
import { acceptsAddress, nextStepFor } from './nextStep';

const ICONS = { join: 'book-open', mismatch: 'mail', waitlist: 'bell', waiting: 'check' } as const;

interface CollegeSheetProps {
  college: College;
  colleges: readonly College[];
  joining: { isPending: boolean; error: Error | null };
  onJoin(): void;
  onClose(): void;
}

/** Says what stands between someone and the college that they picked, and offers the way on. */
export function CollegeSheet({ college, colleges, joining, onJoin, onClose }: CollegeSheetProps) {
  const { t } = useTranslation(['campus', 'common']);
  const navigation = useAppNavigation();
  const me = useMe();
  const enlisting = useApiMutation('joinWaitlist', { refresh: ['listCampuses'] });
  const leaving = useApiMutation('leaveWaitlist');

  const step = nextStepFor(me, college, colleges);
  const { id, name, domains } = college;
  const { act, write } = {
    join: { act: onJoin, write: joining },
    mismatch: { act: () => navigation.navigate('ChangeEmail'), write: undefined },
    waitlist: { act: () => enlisting.mutate({ id }), write: enlisting },
    waiting: { act: () => leaving.mutate({ id }), write: leaving },
  }[step];
  const [home] = largestFirst(campusesForEmail(me.email, colleges));
  const hasApplied = me.courierStatus === 'pending' || me.courierStatus === 'approved';

  const footer = (
    <>
      <FailureStrip error={write?.error} />
      {step === 'waiting' && <Button label={t('common:done')} onPress={onClose} />}
      <Button
        variant={step === 'waiting' ? 'text' : 'primary'}
        label={t(`${step}.action`)}
        busy={write?.isPending}
        onPress={act}
      />
    </>
  );

  return (
    <Sheet visible title={name} subtitle={whereabouts(college)} onClose={onClose} footer={footer}>
      <EmptyState
        icon={ICONS[step]}
        tone={step === 'waiting' ? 'success' : undefined}
        title={t(`${step}.title`, { domains: domains.join(t('mismatch.or')) })}
        message={t(`${step}.message`, { email: me.email })}
      />
      {college.active && me.campus && (
        <Strip
          tone="warning"
          text={t(hasApplied ? 'leaving.courier' : 'leaving.member', { name: me.campus.name })}
        />
      )}
      {step === 'mismatch' && (
        <Card>
          <InfoRow
            icon="at-sign"
            label={t('mismatch.current')}
            value={me.email}
            detail={home && !me.campus ? t('mismatch.elsewhere', { name: home.name }) : null}
          />
        </Card>
      )}
      {!college.active && !acceptsAddress(college, me.email, colleges) && (
        <Strip text={t('waitlist.laterAddress')} />
      )}
    </Sheet>
  );
}
