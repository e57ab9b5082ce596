import { field, LIMITS } from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, TextField } from '@/components/forms';
import { asTyped } from './asTyped';

const PRESETS = [0, 100, 200, 300];
const TypedTip = field.typedCents(LIMITS.tipCents);

interface TipPickerProps {
  startCents: number;
  disabled?: boolean;
  /** Null while what is typed is not an amount. */
  onChange(cents: number | null): void;
}

export function TipPicker({ startCents, disabled, onChange }: TipPickerProps) {
  const { t } = useTranslation('order');
  const [choice, setChoice] = useState<number | 'other'>(PRESETS.includes(startCents) ? startCents : 'other');
  const [typed, setTyped] = useState(asTyped(startCents));
  const [touched, setTouched] = useState(false);

  function type(text: string) {
    setTyped(text);
    onChange(TypedTip.safeParse(text).data ?? null);
  }

  function choose(next: number | 'other') {
    setChoice(next);
    setTouched(true);
    if (next !== 'other') type(asTyped(next));
  }

  return (
    <>
      <Chips<number | 'other'>
        hideLabel
        label={t('tip.label')}
        options={[
          ...PRESETS.map((value) => ({
            value,
            label: value ? t('tip.preset', { dollars: value / 100 }) : t('tip.none'),
          })),
          { value: 'other', label: t('tip.other') },
        ]}
        value={choice}
        disabled={disabled}
        onChange={choose}
      />
      {choice === 'other' && (
        <TextField
          label={t('tip.amount')}
          prefix="$"
          inputMode="decimal"
          placeholder="0.00"
          autoFocus={touched}
          selectTextOnFocus
          editable={!disabled}
          value={typed}
          onChangeText={type}
          error={TypedTip.safeParse(typed).error?.issues[0]?.message}
        />
      )}
    </>
  );
}
