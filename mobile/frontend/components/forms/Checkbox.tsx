import { StyleSheet, View } from 'react-native';
import { Button, Icon, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import { FieldError } from './Field';

const BOX = 22;

export interface CheckboxProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  /** What is being agreed to, each a target of its own under the label. */
  links?: readonly { label: string; onPress(): void }[];
  error?: string;
}

export function Checkbox({ label, value, onChange, links, error }: CheckboxProps) {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          name={value ? 'check-square' : 'square'}
          size={BOX}
          color={value ? 'link' : error ? 'danger' : 'muted'}
        />
        <Text style={styles.label}>{label}</Text>
      </Touchable>
      <View style={styles.under}>
        <FieldError error={error} />
        <View style={styles.links}>
          {links?.map((link) => (
            <Button key={link.label} variant="text" {...link} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  under: { paddingLeft: BOX + space.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
});
