import { ITEM_SIZES, LIMITS, ORDERER_PARTS, PARTIES } from '@quadhop/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/cards';
import { FormChips, FormSwitch, Segmented } from '@/components/forms';
import { AfterPaint } from '@/components/ui';
import type { RequestForm, RequestValues } from '../request/draft';
import { DescriptionField, IfAbsentField, NoteField, PhotosField, ReadyTimeField } from '../request/fields';
import { EndField } from './EndField';
import { ItemConfirmation } from './ItemConfirmation';
import { swapEnds } from './swapEnds';

/** The body of a person-to-person request. */
export function PersonToPersonFields({ form }: { form: RequestForm }) {
  const { t } = useTranslation('handoff');
  const { control } = form;
  const { field: mode } = useController({ control, name: 'ordererIs' });

  // From sending to receiving, the friend and both places change ends with the orderer.
  function changeMode(next: RequestValues['ordererIs']) {
    const swapped = swapEnds(form.getValues());
    const fields = Object.keys(swapped) as (keyof typeof swapped)[];
    if (next !== 'neither' && next === swapped.ordererIs)
      fields.forEach((field) => form.setValue(field, swapped[field]));
    form.clearErrors(fields);
    mode.onChange(next);
  }

  return (
    <>
      <Segmented
        label={t('mode.label')}
        options={ORDERER_PARTS.map((value) => ({ value, label: t(`mode.${value}`) }))}
        value={mode.value}
        onChange={changeMode}
      />
      <Card divided>
        {PARTIES.map((party) => (
          <EndField key={party} form={form} party={party} />
        ))}
      </Card>
      <DescriptionField form={form} />
      <FormChips
        control={control}
        name="itemSize"
        label={t('size.label')}
        options={ITEM_SIZES.map((value) => ({ value, label: t(`size.${value}`) }))}
      />
      <PhotosField form={form} />
      <IfAbsentField form={form} />
      <AfterPaint>
        <Card>
          <FormSwitch
            control={control}
            name="useCodes"
            icon="lock"
            label={t('codes.label')}
            hint={t('codes.hint', { digits: LIMITS.handoffCodeDigits })}
          />
        </Card>
        <ReadyTimeField form={form} />
        <NoteField form={form} />
        <ItemConfirmation form={form} />
      </AfterPaint>
    </>
  );
}
