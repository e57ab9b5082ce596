import { useTranslation } from 'react-i18next';
import { PhotoField, TextField } from '@/components/forms';
import { Button, FailureStrip, Sheet } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import type { CostEntry } from '../hooks/useCostEntry';

interface OnePhotoProps {
  label: string;
  value: string | undefined;
  onChange(key: string | undefined): void;
  hint?: string;
  error?: string;
}

export function OnePhoto({ value, onChange, ...field }: OnePhotoProps) {
  return <PhotoField {...field} value={value ? [value] : []} onChange={([key]) => onChange(key)} />;
}

export function CostField({ entry, hint }: { entry: CostEntry; hint?: string }) {
  const { t } = useTranslation('courier');
  return (
    <TextField
      label={t('cost.label')}
      prefix="$"
      keyboardType="decimal-pad"
      returnKeyType="done"
      selectTextOnFocus
      value={entry.text}
      onChangeText={entry.setText}
      hint={hint}
      error={entry.costError}
    />
  );
}

export function ReceiptField({ entry }: { entry: CostEntry }) {
  const { t } = useTranslation('courier');
  return (
    <OnePhoto
      label={t('cost.receipt')}
      value={entry.photo}
      onChange={entry.setPhoto}
      error={entry.photoError}
    />
  );
}

interface CostSheetProps {
  title: string;
  hint: string;
  action: string;
  entry: CostEntry;
  sending: { isPending: boolean; error: Error | null };
  onSend(): void;
  onClose(): void;
}

export function CostSheet({ title, hint, action, entry, sending, onSend, onClose }: CostSheetProps) {
  const online = useOnline();
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label={action} busy={sending.isPending} disabled={!online} onPress={onSend} />}
    >
      <CostField entry={entry} hint={hint} />
      <ReceiptField entry={entry} />
      <FailureStrip error={sending.error} />
    </Sheet>
  );
}
