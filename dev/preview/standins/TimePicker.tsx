import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { Button, Sheet } from '@/components/ui';
import { fonts, radius, space, useTheme } from '@/constants/theme';
import type { TimePickerProps } from '@/services/device';

const PATTERN = 'HH:mm';

export const TimePicker = (props: TimePickerProps) => (props.visible ? <TimeSheet {...props} /> : null);

function TimeSheet({ value, onConfirm, onCancel }: TimePickerProps) {
  const { colors, dark } = useTheme();
  const [time, setTime] = useState(() => format(value, PATTERN));
  return (
    <Sheet
      visible
      title="Choose a time"
      onClose={onCancel}
      footer={
        <Button label="Set time" disabled={!time} onPress={() => onConfirm(parse(time, PATTERN, value))} />
      }
    >
      <input
        type="time"
        aria-label="Time of day"
        value={time}
        onChange={(event) => setTime(event.target.value)}
        style={{
          padding: space.md,
          border: `1px solid ${colors.border}`,
          borderRadius: radius.md,
          font: `20px ${fonts.medium}`,
          colorScheme: dark ? 'dark' : 'light',
        }}
      />
    </Sheet>
  );
}
