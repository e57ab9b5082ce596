import type { ReactNode } from 'react';
import { IconCircle, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { RowFrame, type RowFrameProps } from './RowFrame';

interface ListRowProps extends RowFrameProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  gradient?: boolean;
  tone?: Tone;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  lines?: number;
}

export function ListRow({ title, subtitle, icon, gradient, tone, leading, lines, ...frame }: ListRowProps) {
  return (
    <RowFrame
      {...frame}
      leading={leading ?? (icon && <IconCircle icon={icon} gradient={gradient} tone={tone} />)}
    >
      <Text variant="strong" color={tone === 'danger' ? 'danger' : 'text'} numberOfLines={lines}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="caption" color="muted" numberOfLines={lines}>
          {subtitle}
        </Text>
      )}
    </RowFrame>
  );
}
