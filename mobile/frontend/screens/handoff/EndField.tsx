import { END_OF, type Party } from '@quadhop/contract';
import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, InfoRow } from '@/components/cards';
import { FieldError, FormField } from '@/components/forms';
import { spotLabel, SpotPicker } from '@/components/places';
import { Button, Column, Sheet } from '@/components/ui';
import { END_ICONS } from '@/constants/icons';
import { dotted } from '@/services/words';
import type { RequestForm } from '../request/draft';
import { contactInputs } from './contactInputs';
import { RecentPeople } from './RecentPeople';

/** One end of the request: a row that opens its person and place, or for the orderer, just the place. */
export function EndField({ form, party }: { form: RequestForm; party: Party }) {
  const { t } = useTranslation('handoff');
  const { t: common } = useTranslation();
  const [editing, setEditing] = useState(false);
  const [picking, setPicking] = useState(false);

  const { control } = form;
  const fields = [`${party}Name`, `${party}Phone`, END_OF[party]] as const;
  const [nameField, phoneField, end] = fields;
  const [ordererIs, name] = useWatch({ control, name: ['ordererIs', nameField] });
  const { field: spot } = useController({ control, name: end });
  const { errors } = useFormState({ control });

  const own = party === ordererIs;
  const label = t(`end.${party}.label`);
  const icon = END_ICONS[end];
  const place = spot.value && spotLabel(spot.value);
  const person = own ? place && t('end.you') : name.trim();

  async function finish() {
    if (await form.trigger(fields, { shouldFocus: true })) setEditing(false);
  }

  const picker = (
    <SpotPicker
      visible={picking}
      title={t('end.where')}
      kind={end}
      value={spot.value}
      askDetail
      onChange={(chosen) => {
        spot.onChange(chosen);
        void form.trigger(end);
      }}
      onClose={() => setPicking(false)}
    />
  );

  return (
    <Column gap="sm" role="group" aria-label={label}>
      <InfoRow
        icon={icon}
        label={label}
        value={dotted(person, place)}
        placeholder={t(own ? 'end.yourPlace' : `end.${party}.placeholder`)}
        onPress={() => (own ? setPicking : setEditing)(true)}
      />
      {!editing && <FieldError error={fields.map((field) => errors[field]?.message).find(Boolean)} />}
      {!own && !name && !editing && <RecentPeople form={form} party={party} />}
      {own && picker}

      <Sheet
        visible={editing}
        title={label}
        subtitle={t('end.hint')}
        onClose={() => setEditing(false)}
        footer={<Button label={common('done')} onPress={finish} />}
      >
        <RecentPeople form={form} party={party} />
        <FormField control={control} name={nameField} {...contactInputs(t).name} />
        <FormField control={control} name={phoneField} {...contactInputs(t).phone} />
        <Card>
          <InfoRow
            icon={icon}
            label={t('end.where')}
            value={place}
            placeholder={t('end.wherePlaceholder')}
            onPress={() => setPicking(true)}
          />
          <FieldError error={errors[end]?.message} />
        </Card>
        {picker}
      </Sheet>
    </Column>
  );
}
