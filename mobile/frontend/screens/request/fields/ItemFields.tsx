import {
  defaultIfAbsent,
  formatCents,
  hasItemCost,
  hasPublicDescription,
  IF_ABSENT,
  itemHold,
  LIMITS,
} from '@quadhop/contract';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormField, PhotoField } from '@/components/forms';
import type { RequestForm } from '../draft';
import { TypedEstimate } from '../requestRules';

interface Props {
  form: RequestForm;
}

export function DescriptionField({ form }: Props) {
  const { t } = useTranslation('request');
  const type = form.getValues('type');
  return (
    <FormField
      control={form.control}
      name="description"
      multiline={type !== 'person_to_person'}
      label={t(`description.${type}.label`)}
      placeholder={t(`description.${type}.placeholder`)}
      hint={t(hasPublicDescription(type) ? 'seenBy.everyCourier' : 'seenBy.yourCourier')}
      counter={LIMITS.descriptionChars}
    />
  );
}

export function PhotosField({ form }: Props) {
  const { t } = useTranslation('request');
  const { field, fieldState } = useController({ control: form.control, name: 'photos' });
  const subject = form.getValues('type') === 'kiosk' ? 'ticket' : 'item';
  return (
    <PhotoField
      label={t(field.value.length > 0 ? 'photos.another' : `photos.${subject}.label`)}
      hint={t(`photos.${subject}.hint`, { max: LIMITS.photosPerOrder })}
      max={LIMITS.photosPerOrder}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function EstimateField({ form: { control } }: Props) {
  const { t } = useTranslation('request');
  const cents = TypedEstimate.safeParse(useWatch({ control, name: 'estimate' })).data;
  return (
    <FormField
      control={control}
      name="estimate"
      prefix="$"
      inputMode="decimal"
      placeholder="0.00"
      label={t('estimate.label')}
      hint={cents ? t('estimate.held', { amount: formatCents(itemHold(cents)) }) : t('estimate.hint')}
    />
  );
}

export function IfAbsentField({ form }: Props) {
  const { t } = useTranslation('request');
  const usual = defaultIfAbsent(form.getValues('type'));
  const choices = [usual, ...IF_ABSENT.filter((choice) => choice !== usual)];
  return (
    <FormChips
      control={form.control}
      name="ifAbsent"
      label={t('ifAbsent.label')}
      options={choices.map((value) => ({ value, label: t(`ifAbsent.${value}`) }))}
    />
  );
}

export function NoteField({ form }: Props) {
  const { t } = useTranslation('request');
  return (
    <FormField
      control={form.control}
      name="note"
      multiline
      label={t('note.label')}
      placeholder={t(hasItemCost(form.getValues('type')) ? 'note.forPurchase' : 'note.placeholder')}
      hint={t('seenBy.yourCourier')}
      counter={LIMITS.noteChars}
    />
  );
}
