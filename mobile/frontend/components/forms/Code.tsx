import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Column, Text } from '@/components/ui';
import { makeStyles, radius, space } from '@/constants/theme';
import { FieldError } from './Field';

interface BoxesProps {
  value: string;
  length: number;
  cursor?: number;
  invalid?: boolean;
}

function Boxes({ value, length, cursor, invalid }: BoxesProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.boxes, { gap: length > 4 ? space.sm : space.md }]}>
      {Array.from({ length }, (_, index) => (
        <View key={index} style={[styles.box, index === cursor && styles.cursor, invalid && styles.invalid]}>
          <Text variant="hero">{value[index]}</Text>
        </View>
      ))}
    </View>
  );
}

/** A code to read out. Its label is spaced so that a screen reader says digits, not a number. */
export function CodeDigits({ value, label }: { value: string; label: string }) {
  return (
    <View accessible role="img" aria-label={[label, ...value].join(' ')} style={useStyles().whole}>
      <Boxes value={value} length={value.length} />
    </View>
  );
}

interface CodeInputProps {
  label: string;
  length: number;
  value: string;
  onChange(code: string): void;
  /** Called when the last digit is entered. */
  onComplete?: (code: string) => void;
  error?: string;
  autoFocus?: boolean;
}

/** One unseen field lies over the boxes, so pasting and the keyboard's code suggestion work. */
export function CodeInput({ label, length, value, onChange, onComplete, error, autoFocus }: CodeInputProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);

  function take(text: string) {
    const code = text.replace(/\D/g, '').slice(0, length);
    if (code === value) return;
    onChange(code);
    if (code.length === length) onComplete?.(code);
  }

  return (
    <Column gap="sm" align="center" style={styles.whole}>
      <View style={styles.whole}>
        <Boxes
          value={value}
          length={length}
          invalid={!!error}
          cursor={focused ? Math.min(value.length, length - 1) : undefined}
        />
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          value={value}
          onChangeText={take}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          // A refused code is typed over, not erased digit by digit.
          selectTextOnFocus={value.length === length}
          style={styles.input}
        />
      </View>
      <FieldError error={error} />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  whole: { alignSelf: 'stretch' },
  boxes: { flexDirection: 'row', justifyContent: 'center' },
  box: {
    flex: 1,
    maxWidth: 56,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  cursor: { borderColor: colors.link, borderWidth: 2 },
  invalid: { borderColor: tones.danger.text },
  // iOS gives no touches to a view that is wholly transparent.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: colors.clear },
}));
