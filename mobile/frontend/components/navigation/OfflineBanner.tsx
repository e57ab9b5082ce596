import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Strip } from '@/components/ui';
import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View role="status" accessible style={styles.banner}>
      <Strip tone="warning" icon="wifi-off" text={t('offline.banner')} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
});
