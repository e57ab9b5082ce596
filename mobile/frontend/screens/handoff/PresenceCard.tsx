import { zodResolver } from '@hookform/resolvers/zod';
import { PRESENCE_MINUTES, PresenceInput, presenceTime, type OrderView, type Party } from '@quadhop/contract';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/cards';
import { FormChips, FormFailure, FormField } from '@/components/forms';
import { Button, Strip, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useKeepOrder } from '@/hooks/useKeepOrder';
import { useOnline } from '@/hooks/useOnline';
import { useSubmit } from '@/hooks/useSubmit';
import { formatTime } from '@/services/time';
import { handoffOf } from './people';

interface PresenceCardProps {
  order: OrderView;
  party: Party;
  onCorrect(): void;
}

/** An orderer who is one of the ends answers the courier as a friend does on their link. */
export function PresenceCard({ order, party, onCorrect }: PresenceCardProps) {
  const { t } = useTranslation('handoff');
  const online = useOnline();
  const told = handoffOf(order, party)?.presence;
  const form = useForm({
    resolver: zodResolver(PresenceInput),
    defaultValues: { inMinutes: 0, note: told?.note ?? '' },
  });
  const { control, formState } = form;
  const tell = useApiMutation('tellPresence', { onSuccess: useKeepOrder() });
  const send = useSubmit(form, (answer) => tell.mutateAsync({ id: order.id, ...answer }));

  const title = t('own.tell', { name: order.courier?.firstName ?? t('custody.anyCourier') });
  const words =
    told &&
    t(told.inMinutes === 0 ? 'own.toldHere' : 'own.toldComing', { time: formatTime(presenceTime(told)) });

  return (
    <Card label={title}>
      <Text variant="section" role="heading" aria-level={2}>
        {title}
      </Text>
      <FormChips
        control={control}
        name="inMinutes"
        hideLabel
        label={title}
        options={PRESENCE_MINUTES.map((minutes) => ({
          value: minutes,
          label: minutes === 0 ? t('own.here') : t('own.inMinutes', { minutes }),
        }))}
      />
      <FormField
        control={control}
        name="note"
        hideLabel
        label={t('own.note')}
        placeholder={t('own.notePlaceholder')}
      />
      <FormFailure errors={formState.errors} />
      <Button small label={t('own.send')} busy={tell.isPending} disabled={!online} onPress={send} />
      {told && words && (
        <Strip tone="success" text={told.note ? t('presence.withNote', { words, note: told.note }) : words} />
      )}
      <Button variant="text" label={t('own.correct')} onPress={onCorrect} />
    </Card>
  );
}
