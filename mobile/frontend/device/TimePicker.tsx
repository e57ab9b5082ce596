import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useTheme } from '@/constants/theme';
import type { TimePickerProps } from '@/services/device';

export function TimePicker({ visible, value, onConfirm, onCancel }: TimePickerProps) {
  const { t } = useTranslation('kit');
  return (
    <DateTimePickerModal
      mode="time"
      isVisible={visible}
      date={value}
      onConfirm={onConfirm}
      onCancel={onCancel}
      isDarkModeEnabled={useTheme().dark}
      confirmTextIOS={t('ok')}
      cancelTextIOS={t('cancel')}
    />
  );
}
