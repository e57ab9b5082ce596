import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { sizes, useTheme } from '@/constants/theme';
import { circle } from './IconCircle';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  source?: ImageSource | null;
  size?: number;
}

/** The initial lies under the photo, so it shows while that loads or if it fails. */
export function Avatar({ name, source, size = sizes.target }: AvatarProps) {
  const { tones } = useTheme();
  const [initial] = name.trim();
  return (
    <View aria-hidden style={[circle(size), { backgroundColor: tones.info.tint, overflow: 'hidden' }]}>
      <Text
        weight="bold"
        color="info"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initial?.toUpperCase()}
      </Text>
      {source && <Image source={source} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}
