import { after, formatSpan, hasPassed, MINUTE, WINDOWS } from '@quadhop/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/forms';
import { Strip } from '@/components/ui';
import { useDevice } from '@/context/DeviceContext';
import { useNow } from '@/hooks/useNow';
import { formatTime } from '@/services/time';
import type { RequestForm } from '../draft';
import { nearestTimeOfDay } from '../readyTime';

const FIRST_OFFER = 15 * MINUTE;

export function ReadyTimeField({ form }: { form: RequestForm }) {
  const { t } = useTranslation('request');
  const { TimePicker } = useDevice();
  const now = useNow();
  const [offered, setOffered] = useState<Date | null>(null);
  const { field, fieldState } = useController({ control: form.control, name: 'readyAt' });
  const readyAt = field.value && !hasPassed(field.value, now) ? field.value : null;
  const expiresAt = after(now, WINDOWS.openOrder);

  function change(time: Date | null) {
    setOffered(null);
    field.onChange(time && nearestTimeOfDay(time, now).toISOString());
    void form.trigger('readyAt');
  }

  return (
    <>
      <Chips
        label={t('ready.label')}
        value={readyAt ? 'later' : 'now'}
        options={[
          { value: 'now', label: t('ready.now') },
          {
            value: 'later',
            icon: 'clock',
            label: readyAt ? t('ready.at', { time: formatTime(readyAt) }) : t('ready.choose'),
          },
        ]}
        onChange={(when) =>
          when === 'now' ? change(null) : setOffered(new Date(readyAt ?? after(now, FIRST_OFFER)))
        }
        hint={field.value && !readyAt ? t('ready.passed', { time: formatTime(field.value) }) : undefined}
        error={fieldState.error?.message}
      />
      {!!readyAt && !fieldState.error && hasPassed(expiresAt, readyAt) && (
        <Strip
          tone="warning"
          icon="clock"
          text={t('ready.afterExpiry', { span: formatSpan(WINDOWS.openOrder), time: formatTime(expiresAt) })}
        />
      )}
      <TimePicker
        visible={!!offered}
        value={offered ?? new Date(now)}
        onConfirm={change}
        onCancel={() => setOffered(null)}
      />
    </>
  );
}
