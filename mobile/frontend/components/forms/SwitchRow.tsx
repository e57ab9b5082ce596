import { Pressable, StyleSheet, Switch } from 'react-native';
import { ListRow } from '@/components/cards';
import { Row, type IconName } from '@/components/ui';
import { sizes, space, useTheme } from '@/constants/theme';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ label, hint, icon, value, onChange, disabled }: SwitchRowProps) {
  const { colors } = useTheme();
  const palette = {
    trackColor: { false: colors.border, true: colors.primary },
    ios_backgroundColor: colors.border,
    thumbColor: colors.white,
    activeThumbColor: colors.white,
  };
  return (
    <Row>
      {/* The words widen the target for a thumb; a keyboard or screen reader uses the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <ListRow icon={icon} title={label} subtitle={hint} />
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={space.md}
        {...palette}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, minHeight: sizes.target, justifyContent: 'center' } });
