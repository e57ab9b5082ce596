import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { Zoomable } from './Zoomable';

interface ViewerProps {
  source: ImageSource | null | undefined;
  label: string;
  onClose(): void;
}

export function PhotoViewer({ visible, ...viewer }: ViewerProps & { visible: boolean }) {
  return visible ? <Viewer {...viewer} /> : null;
}

function Viewer({ source, label, onClose }: ViewerProps) {
  const { t } = useTranslation('kit');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [failed, setFailed] = useState(false);
  return (
    <Overlay label={label} onClose={onClose}>
      <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row style={styles.bar}>
          <Text variant="section" color="white" role="heading" style={styles.fill}>
            {label}
          </Text>
          <IconButton icon="x" variant="header" label={t('close')} onPress={onClose} />
        </Row>
        <Zoomable>
          {failed || !source ? (
            <Text color="white" align="center">
              {t('photo.unavailable')}
            </Text>
          ) : (
            <Image
              source={source}
              accessible
              accessibilityLabel={label}
              contentFit="contain"
              allowDownscaling={false}
              onError={() => setFailed(true)}
              style={styles.fill}
            />
          )}
        </Zoomable>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.black },
  bar: { padding: space.sm, paddingLeft: space.lg },
  fill: { flex: 1 },
}));
