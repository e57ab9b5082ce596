import { Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { makeStyles, radius, space } from '@/constants/theme';
import { Field, type FieldProps } from './Field';

export interface Option<T> {
  value: T;
  label: string;
}

export interface ChipsProps<T> extends FieldProps {
  options: readonly (Option<T> & { icon?: IconName })[];
  value: T | null | undefined;
  onChange(value: T): void;
  disabled?: boolean;
}

export function Chips<T>({ options, value, onChange, disabled, ...field }: ChipsProps<T>) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Row wrap gap="sm" role="radiogroup" aria-label={field.label}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[styles.chip, chosen && styles.chosen]}
            >
              {option.icon && <Icon name={option.icon} size={16} color={chosen ? 'onPrimary' : 'brand'} />}
              <Text weight="medium" align="center" color={chosen ? 'onPrimary' : 'text'} style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
