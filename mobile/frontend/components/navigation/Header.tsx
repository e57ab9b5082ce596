import { NavigationContext } from '@react-navigation/native';
import { memo, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient, IconButton, Row, Text } from '@/components/ui';
import { radius, sizes, space } from '@/constants/theme';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a button that leaves the screen. */
  back?: boolean;
  /** Shows the same button with another effect, such as a wizard's previous step. */
  onBack?: () => void;
  /** Centered when there is a back button, unless told otherwise. */
  align?: 'left' | 'center';
  /** A large title under the app's name. */
  greeting?: boolean;
  trailing?: ReactNode;
  children?: ReactNode;
}

export const Header = memo(function Header({
  title,
  subtitle,
  back,
  onBack,
  align,
  greeting,
  trailing,
  children,
}: HeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const goBack = onBack ?? (back ? () => navigation?.goBack() : undefined);
  const side = align ?? (goBack && !greeting ? 'center' : 'left');

  const titles = (
    <>
      <Text
        variant={greeting ? 'hero' : 'title'}
        color="onPrimary"
        align={side}
        role="heading"
        numberOfLines={2}
      >
        {title}
      </Text>
      {!!subtitle && (
        <Text
          variant={greeting ? 'body' : 'caption'}
          color="onPrimary"
          align={side}
          numberOfLines={greeting ? undefined : 2}
        >
          {subtitle}
        </Text>
      )}
    </>
  );

  return (
    <Gradient
      name="header"
      style={[styles.header, { paddingTop: Math.max(insets.top + space.xs, space.lg) }]}
    >
      <View>
        <Row gap="sm" style={styles.bar}>
          {(goBack || side === 'center') && (
            <View style={styles.start}>
              {goBack && (
                <IconButton icon="chevron-left" variant="header" label={t('back')} onPress={goBack} />
              )}
            </View>
          )}
          <View style={styles.middle}>
            {greeting ? (
              <Text variant="title" weight="bold" color="onPrimary">
                {t('appName')}
              </Text>
            ) : (
              titles
            )}
          </View>
          <View style={[styles.end, side === 'center' && styles.balance]}>{trailing}</View>
        </Row>
        {greeting && <View style={styles.greeting}>{titles}</View>}
      </View>
      {children}
    </Gradient>
  );
});

const styles = StyleSheet.create({
  header: {
    gap: space.md,
    padding: space.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  bar: { minHeight: sizes.target },
  start: { width: sizes.target, marginLeft: -space.sm },
  middle: { flex: 1 },
  end: { alignItems: 'flex-end' },
  balance: { minWidth: sizes.target, marginRight: -space.sm },
  greeting: { paddingBottom: space.xs },
});
