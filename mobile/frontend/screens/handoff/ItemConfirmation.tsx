import { LIMITS } from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { FormCheckbox } from '@/components/forms';
import { Icon, Sheet } from '@/components/ui';
import type { RequestForm } from '../request/draft';

export function ItemConfirmation({ form }: { form: RequestForm }) {
  const { t } = useTranslation('handoff');
  const [reading, setReading] = useState(false);
  return (
    <>
      <FormCheckbox
        control={form.control}
        name="itemConfirmed"
        label={t('limits.confirm', { pounds: LIMITS.itemPounds, dollars: LIMITS.itemValueCents / 100 })}
        links={[{ label: t('limits.link'), onPress: () => setReading(true) }]}
      />
      <Sheet
        visible={reading}
        title={t('limits.title')}
        subtitle={t('limits.hint')}
        onClose={() => setReading(false)}
      >
        <Card divided>
          {Object.values(t('prohibited', { returnObjects: true })).map((title) => (
            <ListRow key={title} title={title} leading={<Icon name="slash" size={18} color="danger" />} />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
