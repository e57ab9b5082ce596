import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { Button, FailureStrip, Strip } from '@/components/ui';
import { useDialog } from '@/context/DialogContext';
import { useApiMutation } from '@/hooks/useApiMutation';

/** Blocking stands apart from the report: nobody has to explain it. */
export function BlockCard({ orderId }: { orderId: string }) {
  const { t } = useTranslation('account');
  const dialog = useDialog();
  const block = useApiMutation('blockPerson', { refresh: ['listBlocks', 'listOpenJobs'] });

  async function askToBlock() {
    const question = { title: t('report.blockTitle'), message: t('report.blockNote') };
    if (
      await dialog.confirm({
        ...question,
        icon: 'slash',
        confirmLabel: t('report.blockConfirm'),
        destructive: true,
      })
    )
      block.mutate({ id: orderId });
  }

  if (block.isSuccess) return <Strip tone="success" icon="check-circle" text={t('report.blocked')} />;
  return (
    <Card>
      <ListRow icon="slash" tone="neutral" title={t('report.blockOffer')} subtitle={t('report.blockHint')} />
      <FailureStrip error={block.error} />
      <Button small variant="outline" label={t('report.block')} busy={block.isPending} onPress={askToBlock} />
    </Card>
  );
}
