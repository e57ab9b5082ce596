import { isInsideArea, type PlaceKind } from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui';
import { useCampus } from '@/hooks/useMe';
import { DetailStep } from './DetailStep';
import { PinStep } from './PinStep';
import type { ChosenSpot } from './spot';
import { SpotList } from './SpotList';
import { useRecentSpots, type SpotKind } from './useSpotChoices';

interface SpotPickerProps {
  title: string;
  kind: SpotKind;
  value?: ChosenSpot | null;
  /** Places of this kind are listed first. */
  prefer?: PlaceKind;
  /** Goes on to ask for a room or meeting spot, and offers to save the location. */
  askDetail?: boolean;
  onChange(spot: ChosenSpot): void;
  onClose(): void;
}

export function SpotPicker({ visible, onChange, ...picker }: SpotPickerProps & { visible: boolean }) {
  // Read while the picker is closed, so that its list opens whole.
  const { remember } = useRecentSpots(picker.kind);

  function change(chosen: ChosenSpot) {
    void remember(chosen);
    onChange(chosen);
  }

  return visible ? <Steps {...picker} onChange={change} /> : null;
}

function Steps({ title, kind, value, prefer, askDetail, onChange, onClose }: SpotPickerProps) {
  const { t } = useTranslation('request');
  const campus = useCampus();
  const [step, setStep] = useState<'list' | 'pin' | 'detail'>('list');
  const [typed, setTyped] = useState('');
  const [spot, setSpot] = useState(value ?? null);
  const ownPin = spot && !spot.placeId && !spot.locationId ? spot : null;
  const backToList = () => setStep('list');

  function finish(chosen: ChosenSpot) {
    onChange(chosen);
    onClose();
  }

  function choose(chosen: ChosenSpot) {
    if (!askDetail || chosen.detail || chosen.locationId || !isInsideArea(campus, chosen))
      return finish(chosen);
    setSpot(chosen.name === value?.name ? { ...chosen, detail: value.detail } : chosen);
    setStep('detail');
  }

  return (
    <Sheet
      visible
      scroll={false}
      title={title}
      subtitle={step === 'pin' ? t('pin.hint') : undefined}
      onClose={onClose}
      onBack={step === 'list' ? undefined : backToList}
    >
      {step === 'list' && (
        <SpotList
          kind={kind}
          prefer={prefer}
          typed={typed}
          onType={setTyped}
          onChoose={(choice) => choose(choice.spot)}
          onPin={kind === 'heading' ? undefined : () => setStep('pin')}
        />
      )}
      {step === 'pin' && kind !== 'heading' && (
        <PinStep
          kind={kind}
          startName={typed.trim() || (ownPin?.name ?? '')}
          startPoint={typed.trim() ? null : ownPin}
          onBack={backToList}
          onDone={choose}
        />
      )}
      {step === 'detail' && spot && <DetailStep spot={spot} onBack={backToList} onDone={finish} />}
    </Sheet>
  );
}
