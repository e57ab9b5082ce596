import { field, LIMITS, type PlaceView, type Point } from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { FieldError, TextField } from '@/components/forms';
import { Column } from '@/components/ui';
import { space } from '@/constants/theme';
import { PinPicker } from './PinPicker';
import { spotAtPlace, type ChosenSpot } from './spot';
import { StepButtons } from './StepButtons';

interface PinStepProps {
  kind: 'pickup' | 'dropoff';
  startName: string;
  startPoint: Point | null;
  onBack(): void;
  onDone(spot: ChosenSpot): void;
}

/** Free text with a pin, for anywhere that the campus's list lacks. */
export function PinStep({ kind, startName, startPoint, onBack, onDone }: PinStepProps) {
  const { t } = useTranslation('request');
  const [typed, setTyped] = useState(startName);
  const [pin, setPin] = useState<{ point: Point | null; place?: PlaceView }>({ point: startPoint });
  const [checked, setChecked] = useState(false);
  const name = field.line(LIMITS.placeChars, t('pin.nameMissing')).safeParse(typed);

  function movePin(point: Point, place?: PlaceView) {
    Keyboard.dismiss();
    // A name that came from a tapped place goes with it; a typed one stays.
    setTyped((text) => (text === '' || text === pin.place?.name ? (place?.name ?? '') : text));
    setPin({ point, place });
  }

  function confirm() {
    setChecked(true);
    if (!name.success || !pin.point) return;
    if (pin.place?.name === name.data) return onDone(spotAtPlace(pin.place));
    const { lat, lng } = pin.point;
    onDone({ placeId: null, locationId: null, name: name.data, detail: null, lat, lng });
  }

  return (
    <Column fill style={styles.step}>
      <TextField
        label={t('pin.name')}
        placeholder={t('pin.namePlaceholder')}
        hint={t('pin.nameHint')}
        value={typed}
        onChangeText={setTyped}
        error={checked ? name.error?.issues[0]?.message : undefined}
      />
      <PinPicker kind={kind} label={typed.trim()} value={pin.point} onChange={movePin} />
      <FieldError error={checked && !pin.point ? t('pin.missing') : undefined} />
      <StepButtons label={t('pin.confirm')} onBack={onBack} onPress={confirm} />
    </Column>
  );
}

const styles = StyleSheet.create({ step: { padding: space.lg, paddingTop: space.sm } });
