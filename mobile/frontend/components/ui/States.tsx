import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useTheme, type Tone } from '@/constants/theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** The subject of a whole screen, such as "Awaiting approval". */
  hero?: boolean;
}

export function EmptyState({ icon, title, message, tone, action, hero }: EmptyStateProps) {
  return (
    <Column align="center" style={[styles.state, hero && styles.hero]}>
      <IconCircle icon={icon} tone={tone} gradient={hero && !tone} size={hero ? 96 : 64} />
      <Column gap={hero ? 'sm' : 'xs'} style={styles.words}>
        <Text variant={hero ? 'hero' : 'section'} align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        {!!message && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button small variant="outline" {...action} />}
    </Column>
  );
}

interface StateViewProps {
  loading?: boolean;
  /** Words to show, or true for general advice. */
  error?: string | boolean | null;
  onRetry?: () => void;
  empty?: EmptyStateProps | false | null;
  children?: ReactNode;
}

/** Shows the first that applies of loading, error, empty and its children. */
export function StateView({ loading, error, onRetry, empty, children }: StateViewProps) {
  const { t } = useTranslation('kit');
  const { colors } = useTheme();
  if (loading)
    return (
      <ActivityIndicator size="large" color={colors.brand} aria-label={t('loading')} style={styles.spinner} />
    );
  if (error) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="danger"
        title={t('loadFailed')}
        message={error === true ? t('loadFailedHint') : error}
        action={onRetry && { label: t('retry'), icon: 'refresh-cw', onPress: onRetry }}
      />
    );
  }
  return empty ? <EmptyState {...empty} /> : children;
}

const styles = StyleSheet.create({
  state: { paddingVertical: space.xl, paddingHorizontal: space.lg },
  hero: { paddingBottom: space.md },
  words: { alignSelf: 'stretch' },
  spinner: { padding: 2 * space.xl },
});
