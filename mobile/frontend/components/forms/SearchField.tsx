import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, KeptReady } from '@/components/ui';
import { TextField, type TextFieldProps } from './TextField';

type OnChangeText = (text: string) => void;

const ClearButton = memo(function ClearButton({ onChangeText }: { onChangeText: OnChangeText }) {
  const { t } = useTranslation('kit');
  return <IconButton icon="x" variant="plain" label={t('clear')} onPress={() => onChangeText('')} />;
});

export function SearchField(props: TextFieldProps & { value: string; onChangeText: OnChangeText }) {
  return (
    <TextField
      hideLabel
      icon="search"
      role="searchbox"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <KeptReady shown={!!props.value}>
          <ClearButton onChangeText={props.onChangeText} />
        </KeptReady>
      }
      {...props}
    />
  );
}
