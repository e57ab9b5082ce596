import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps & { value: string; onChangeText(text: string): void }) {
  const { t } = useTranslation('kit');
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
        !!props.value && (
          <IconButton icon="x" variant="plain" label={t('clear')} onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
