import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, ReportInput } from '@quadhop/contract';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormField } from '@/components/forms';
import { EditScreen } from '@/components/navigation';
import { Strip } from '@/components/ui';
import { useDialog } from '@/context/DialogContext';
import { useKeyedMutation } from '@/hooks/useApiMutation';
import { useMe } from '@/hooks/useMe';
import { useSubmit } from '@/hooks/useSubmit';
import type { ScreenProps } from '@/navigation/params';
import { BlockCard } from './BlockCard';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { t } = useTranslation('account');
  const orderId = route.params?.orderId;
  const { email } = useMe();
  const dialog = useDialog();
  const send = useKeyedMutation('sendReport');
  const form = useForm({
    resolver: zodResolver(ReportInput),
    defaultValues: { kind: 'problem' as const, text: '' },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const submit = useSubmit(form, async (report) => {
    await send.mutateAsync({ ...report, orderId });
    void dialog.success({ title: t('report.sent'), message: t('report.sentHint', { email }) });
  });

  const kinds = ReportInput.shape.kind.options.map((value) => ({ value, label: t(`report.${value}`) }));
  return (
    <EditScreen
      title={t('report.title')}
      subtitle={t('report.subtitle')}
      control={control}
      submitLabel={t('report.submit')}
      onSubmit={submit}
    >
      {!!orderId && <FormChips control={control} name="kind" label={t('report.kind')} options={kinds} />}
      {kind === 'person' && <Strip tone="warning" icon="alert-triangle" text={t('report.emergency')} />}
      <FormField
        multiline
        control={control}
        name="text"
        label={t('report.text')}
        hint={orderId ? undefined : t('report.generalHint')}
        counter={LIMITS.reportChars}
      />
      {!!orderId && <BlockCard orderId={orderId} />}
    </EditScreen>
  );
}
