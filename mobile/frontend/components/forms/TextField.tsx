import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, IconButton, Text, type IconName } from '@/components/ui';
import {
  fonts,
  makeStyles,
  MAX_TEXT_SCALE,
  radius,
  sizes,
  space,
  typography,
  useTheme,
} from '@/constants/theme';
import { Field, type FieldProps } from './Field';

const NUMBER_PADS: TextInputProps['inputMode'][] = ['decimal', 'numeric', 'tel'];

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Counts towards this length without cutting off pasted text, as `maxLength` would. */
  counter?: number;
  password?: boolean;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  counter,
  password,
  icon,
  prefix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps) {
  const { t } = useTranslation('kit');
  const { colors } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const count = counter ? t('counter', { length: input.value?.length ?? 0, max: counter }) : undefined;

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} counter={count}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.invalid,
          input.editable === false && styles.locked,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="muted" />}
        {!!prefix && (
          <Text variant="large" color="muted">
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          // iOS's number pads have no return key. Naming one puts it in a bar above them.
          returnKeyType={NUMBER_PADS.includes(input.inputMode) ? 'done' : undefined}
          {...(password && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {password && (
          <IconButton
            icon={revealed ? 'eye-off' : 'eye'}
            variant="plain"
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  invalid: { borderColor: tones.danger.text, boxShadow: `0 0 0 1px ${tones.danger.tint}` },
  locked: { backgroundColor: tones.neutral.tint },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingLeft: 0,
    paddingRight: space.md,
    fontFamily: fonts.regular,
    fontSize: typography.large.fontSize,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 88,
    maxHeight: 160,
    paddingTop: space.md,
    paddingBottom: space.md,
    textAlignVertical: 'top',
  },
}));
