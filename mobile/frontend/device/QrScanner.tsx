import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { EmptyState, StateView } from '@/components/ui';
import { radius } from '@/constants/theme';
import type { QrScannerProps } from '@/services/device';
import { apps } from './apps';

export function QrScanner({ onScan }: QrScannerProps) {
  const { t } = useTranslation('kit');
  const [permission, , recheck] = useCameraPermissions({ request: true });
  const [broken, setBroken] = useState(false);
  const lastSeen = useRef<string>(null);

  // Android keeps the app running while the camera is allowed in Settings.
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') void recheck();
    });
    return () => listener.remove();
  }, [recheck]);

  if (!permission || permission.status === 'undetermined') return <StateView loading />;
  if (broken) return <EmptyState icon="camera-off" title={t('scanner.unavailable')} />;
  if (!permission.granted) {
    return (
      <EmptyState
        icon="camera-off"
        title={t('permission.camera')}
        message={t('permission.cameraHint')}
        action={{ label: t('permission.openSettings'), onPress: apps.openSettings }}
      />
    );
  }

  return (
    <View accessible role="img" aria-label={t('scanner.viewfinder')} style={styles.viewfinder}>
      <CameraView
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onMountError={() => setBroken(true)}
        onBarcodeScanned={({ data }) => {
          // The camera reports a code many times a second, and each report would spend one of the tries.
          if (data === lastSeen.current) return;
          lastSeen.current = data;
          onScan(data);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { width: '100%', aspectRatio: 1, overflow: 'hidden', borderRadius: radius.lg },
});
