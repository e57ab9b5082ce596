import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, Photo, Row, Text, Touchable } from '@/components/ui';
import { circle } from '@/components/ui/IconCircle';
import { THUMBNAIL_SIZE } from '@/components/ui/Photo';
import { makeStyles, radius, space, useTheme } from '@/constants/theme';
import { useDevice } from '@/context/DeviceContext';
import { useKeptPhoto } from '@/hooks/useKeptPhoto';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { Field } from './Field';

interface PhotoFieldProps {
  /** The words in the dashed box, such as "Add drop-off photo". */
  label: string;
  /** Keys of the device's kept photos. Removing one here deletes its copy. */
  value: readonly string[];
  onChange(keys: string[]): void;
  max?: number;
  hint?: string;
  error?: string;
}

export function PhotoField({ value, onChange, max = 1, ...field }: PhotoFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { photos } = useDevice();
  const { pick, busy } = usePhotoPicker();

  async function add() {
    const key = await pick();
    if (key) onChange([...value, key]);
  }

  function remove(key: string) {
    onChange(value.filter((other) => other !== key));
    void photos.remove(key);
  }

  return (
    <Field {...field} hideLabel>
      <Row wrap gap="sm" align="stretch">
        {value.map((key, index) => (
          <Thumbnail key={key} photo={key} number={index + 1} locked={busy} onRemove={() => remove(key)} />
        ))}
        {value.length < max && (
          <Touchable
            aria-label={field.label}
            aria-busy={busy}
            disabled={busy}
            onPress={add}
            style={[styles.add, !value.length && styles.alone, !!field.error && styles.invalid]}
          >
            {busy ? (
              <ActivityIndicator color={colors.brand} aria-hidden />
            ) : (
              <Icon name="camera" size={26} color="info" />
            )}
            <Text variant="strong" color="info" align="center">
              {field.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Field>
  );
}

interface ThumbnailProps {
  photo: string;
  number: number;
  locked: boolean;
  onRemove(): void;
}

function Thumbnail({ photo, number, locked, onRemove }: ThumbnailProps) {
  const { t } = useTranslation('kit');
  const styles = useStyles();
  return (
    <View>
      <Photo source={useKeptPhoto(photo)} label={t('photo.numbered', { number })} />
      <Touchable
        aria-label={t('photo.remove', { number })}
        disabled={locked}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={styles.cross}>
          <Icon name="x" size={14} color="white" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  add: {
    flexGrow: 1,
    flexBasis: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.md,
    borderColor: tones.info.text,
    backgroundColor: tones.info.tint,
  },
  alone: { minHeight: 110 },
  invalid: { borderColor: tones.danger.text },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.xs },
  cross: { ...circle(24), backgroundColor: colors.scrim },
}));
