import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui';
import { ListRow } from './ListRow';

const marks = {
  done: { name: 'check-circle', color: 'success' },
  current: { name: 'clock', color: 'warning' },
  ahead: { name: 'circle', color: 'muted' },
  failed: { name: 'x-circle', color: 'danger' },
} as const;

export type CheckState = keyof typeof marks;

type CheckRowProps = Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'trailing' | 'onPress'> & {
  state: CheckState;
};

/** A line of a checklist or timeline. */
export function CheckRow({ state, ...row }: CheckRowProps) {
  const { t } = useTranslation('kit');
  const mark = (
    <View accessible role="img" aria-label={t(`progress.${state}`)}>
      <Icon {...marks[state]} size={22} />
    </View>
  );
  return <ListRow {...row} leading={mark} />;
}
