import { formatPhone } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, InfoRow } from '@/components/cards';
import { Strip } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useMe } from '@/hooks/useMe';
import { haptics } from '@/services/haptics';
import { methodName } from '@/services/words';
import type { Step } from './progress';
import { StepScreen } from './StepScreen';

export function ReviewStep({ onEdit, onClose }: { onEdit(step: Step): void; onClose(): void }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const me = useMe();
  const phone = formatPhone(me.phone);
  const sending = useApiMutation('submitApplication', { onSuccess: () => haptics.success() });
  const frame =
    me.courierStatus === 'none'
      ? {
          title: t('review.title'),
          hint: t('review.hint'),
          action: { label: t('review.send'), onPress: () => sending.mutate(), write: sending },
        }
      : {
          title: t('review.pendingTitle'),
          hint: t('review.pendingHint'),
          action: { label: t('common:done'), onPress: onClose },
        };

  return (
    <StepScreen step="review" {...frame}>
      <Card divided>
        <InfoRow icon="book-open" label={t('review.campus')} value={me.campus?.name} detail={me.email} />
        <InfoRow
          icon="user"
          label={t('review.you')}
          value={me.name}
          detail={me.photoUrl ? phone : t('review.noPhoto', { phone })}
          onPress={() => onEdit('you')}
        />
        <InfoRow
          icon="hash"
          label={t('student.id')}
          value={me.studentIdLast4 && t('checklist.ending', { last4: me.studentIdLast4 })}
          placeholder={t('checklist.toDo')}
          detail={me.attestedAt && t('review.attested')}
          onPress={() => onEdit('student')}
        />
        <InfoRow
          icon="credit-card"
          label={t('checklist.payout')}
          value={me.payoutAccount && methodName(me.payoutAccount)}
          placeholder={t('checklist.toDo')}
          onPress={() => onEdit('payout')}
        />
      </Card>
      <Strip icon="mail" text={t('review.next')} />
    </StepScreen>
  );
}
