import { useTranslation } from 'react-i18next';
import { Button, Column, Row, Text } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Someone without a campus has no Profile tab, so its ways out are here. */
export function AccountLinks({ email }: { email: string }) {
  const { t } = useTranslation(['campus', 'common']);
  const navigation = useAppNavigation();
  const { signOut } = useSession();
  return (
    <Column fill gap="none" justify="flex-end">
      <Text variant="caption" color="muted" align="center">
        {t('account.signedInAs', { email })}
      </Text>
      <Row wrap gap="lg" justify="center">
        <Button
          variant="text"
          label={t('account.changeEmail')}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <Button variant="text" label={t('common:signOut')} onPress={() => void signOut()} />
        <Button
          variant="text"
          label={t('account.delete')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Row>
    </Column>
  );
}
