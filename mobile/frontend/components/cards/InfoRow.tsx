import { Icon, Text, type IconName } from '@/components/ui';
import { RowFrame, type RowFrameProps } from './RowFrame';

interface InfoRowProps extends RowFrameProps {
  icon: IconName;
  label: string;
  value?: string | null;
  /** Invites a choice while there is no value. */
  placeholder?: string;
  detail?: string | null;
  lines?: number;
}

export function InfoRow({ icon, label, value, placeholder, detail, lines, ...frame }: InfoRowProps) {
  return (
    <RowFrame {...frame} leading={<Icon name={icon} size={18} />}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="strong" color={value ? 'text' : 'link'} numberOfLines={lines}>
        {value || placeholder}
      </Text>
      {!!detail && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
    </RowFrame>
  );
}
