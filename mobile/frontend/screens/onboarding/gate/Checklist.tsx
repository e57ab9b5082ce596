import { useTranslation } from 'react-i18next';
import { Card, CheckRow } from '@/components/cards';
import { useMe } from '@/hooks/useMe';
import { formatDayAndTime } from '@/services/time';

/** Each line is read from the account, so a tick means that the server has it. */
export function Checklist() {
  const { t } = useTranslation('onboarding', { keyPrefix: 'checklist' });
  const { email, studentIdLast4, attestedAt, payoutAccount, appliedAt } = useMe();
  const endingIn = (last4: string | null | undefined) =>
    last4
      ? ({ state: 'done', subtitle: t('ending', { last4 }) } as const)
      : ({ state: 'ahead', subtitle: t('toDo') } as const);

  return (
    <Card label={t('label')}>
      <CheckRow title={t('email')} state="done" subtitle={email} />
      <CheckRow title={t('student')} {...endingIn(attestedAt && studentIdLast4)} />
      <CheckRow title={t('payout')} {...endingIn(payoutAccount?.last4)} />
      <CheckRow
        title={t('review')}
        state={appliedAt ? 'current' : 'ahead'}
        subtitle={appliedAt ? t('sent', { when: formatDayAndTime(appliedAt) }) : t('notSent')}
      />
    </Card>
  );
}
