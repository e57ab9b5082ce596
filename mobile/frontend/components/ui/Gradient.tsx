import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { useTheme, type Theme } from '@/constants/theme';

export function Gradient({ name, ...rest }: ViewProps & { name: keyof Theme['gradients'] }) {
  return <LinearGradient colors={useTheme().gradients[name]} start={[0, 0]} end={[1, 1]} {...rest} />;
}
