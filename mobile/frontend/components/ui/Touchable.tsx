import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: a button, large enough for a thumb, that dims when pressed. */
export function Touchable({ style, disabled, onPress, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [styles.target, disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
