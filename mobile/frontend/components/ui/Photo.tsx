import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { makeStyles, radius } from '@/constants/theme';
import { Icon } from './Icon';
import { PhotoViewer } from './PhotoViewer';
import { Touchable } from './Touchable';

export const THUMBNAIL_SIZE = 88;

interface PhotoProps {
  source: ImageSource | null | undefined;
  label: string;
  size?: number;
  /** As wide as its parent; `size` is then its height. */
  wide?: boolean;
}

/** A thumbnail that opens full screen. */
export function Photo({ source, label, size = THUMBNAIL_SIZE, wide }: PhotoProps) {
  const { t } = useTranslation('kit');
  const styles = useStyles();
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('photo.enlarge', { label })}
        onPress={() => setEnlarged(true)}
        style={[styles.frame, { width: wide ? '100%' : size, height: size }]}
      >
        <Icon name="image" color="muted" />
        <Image source={source} accessibilityLabel={label} style={StyleSheet.absoluteFill} />
      </Touchable>
      <PhotoViewer visible={enlarged} source={source} label={label} onClose={() => setEnlarged(false)} />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
}));
