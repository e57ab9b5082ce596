import { zodResolver } from '@hookform/resolvers/zod';
import {
  ContactCorrection,
  END_OF,
  formatPhone,
  parsePhone,
  type OrderView,
  type Party,
} from '@quadhop/contract';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormFailure, FormField } from '@/components/forms';
import { Button, Sheet, Strip } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useKeepOrder } from '@/hooks/useKeepOrder';
import { useSubmit } from '@/hooks/useSubmit';
import { contactInputs } from './contactInputs';
import { handoffOf } from './people';
import { useLinkActions } from './useLinkActions';

interface ContactSheetProps {
  order: OrderView;
  party: Party;
  onClose(): void;
}

export function ContactSheet({ order, party, onClose }: ContactSheetProps) {
  const { t } = useTranslation('handoff');
  const { t: common } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const link = useLinkActions(party);
  const correctContact = useApiMutation('correctContact', { onSuccess: useKeepOrder() });

  const formerPhone = order[`${party}Phone`] ?? '';
  const form = useForm({
    resolver: zodResolver(ContactCorrection),
    defaultValues: {
      party,
      name: order[`${party}Name`] ?? '',
      phone: formatPhone(formerPhone),
      detail: order[END_OF[party]].detail ?? '',
    },
  });
  const { control } = form;
  const { errors, isDirty, isSubmitting } = form.formState;
  const phone = parsePhone(useWatch({ control, name: 'phone' })) ?? formerPhone;

  const save = useSubmit(form, async (correction) => {
    const corrected = await correctContact.mutateAsync({ id: order.id, ...correction });
    onClose();
    if (handoffOf(corrected, party)?.linkUrl !== handoffOf(order, party)?.linkUrl)
      void link.offerNew(corrected);
  });

  async function leave() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={t('correct.title')}
      subtitle={t('correct.hint')}
      onClose={leave}
      footer={<Button label={common('save')} busy={isSubmitting} onPress={save} />}
    >
      <FormFailure errors={errors} />
      <FormField control={control} name="name" {...contactInputs(t).name} />
      <FormField control={control} name="phone" {...contactInputs(t).phone} />
      {phone !== formerPhone && party !== order.ordererIs && (
        <Strip icon="link" text={t('correct.newLink')} />
      )}
      <FormField control={control} name="detail" label={t('contact.detail')} />
    </Sheet>
  );
}
