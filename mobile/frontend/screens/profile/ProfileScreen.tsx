import { formatPhone } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { Header, Screen } from '@/components/navigation';
import { Badge, Button, Row, SectionTitle, Text } from '@/components/ui';
import { useDialog } from '@/context/DialogContext';
import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { useOpenPage } from '@/hooks/useOpenPage';
import { useStored } from '@/hooks/useStored';
import { MOVES } from '@/services/jobs/moves';
import { CourierRow } from './CourierRow';
import { PaymentRow } from './PaymentRow';
import { ProfilePhotoField } from './ProfilePhotoField';

export function ProfileScreen() {
  const { t } = useTranslation(['account', 'common']);
  const { navigate } = useAppNavigation();
  const { signOut } = useSession();
  const me = useMe();
  const dialog = useDialog();
  const [unsentMoves] = useStored(MOVES);
  const openPage = useOpenPage();
  const rating =
    me.ratingCount > 0
      ? t('profile.rating', { average: me.ratingAvg.toFixed(1), count: me.ratingCount })
      : t('profile.unrated');

  async function askToSignOut() {
    const question = {
      title: t('profile.signOutTitle'),
      message: t(unsentMoves?.length ? 'profile.signOutUnsent' : 'profile.signOutHint'),
    };
    if (await dialog.confirm({ ...question, icon: 'log-out', confirmLabel: t('common:signOut') }))
      await signOut();
  }

  return (
    <Screen header={<Header title={t('profile.title')} />}>
      <Card>
        <ProfilePhotoField>
          <Text variant="subtitle" numberOfLines={3}>
            {me.name}
          </Text>
          <Row>
            <Badge tone="info" label={rating} />
          </Row>
        </ProfilePhotoField>
      </Card>

      <SectionTitle title={t('profile.ordering')} />
      <Card divided>
        <ListRow
          icon="map-pin"
          title={t('profile.locations')}
          subtitle={t('profile.locationsHint')}
          onPress={() => navigate('Locations')}
        />
        <PaymentRow kind="card" />
      </Card>

      <SectionTitle title={t('profile.delivering')} />
      <Card divided>
        <CourierRow />
        {(me.payoutAccount !== null || me.roles.includes('courier')) && <PaymentRow kind="payout_account" />}
      </Card>

      <SectionTitle title={t('profile.account')} />
      <Card divided>
        <ListRow
          icon="user"
          title={t('details.title')}
          subtitle={formatPhone(me.phone)}
          onPress={() => navigate('EditDetails')}
        />
        <ListRow
          icon="mail"
          title={t('fields.email')}
          subtitle={me.email}
          onPress={() => navigate('ChangeEmail')}
        />
        <ListRow
          icon="book-open"
          title={t('profile.campus')}
          subtitle={me.campus?.name}
          onPress={() => navigate('FindCollege')}
        />
        <ListRow
          icon="lock"
          title={t('password.title')}
          subtitle={t(me.hasPassword ? 'profile.passwordSet' : 'profile.passwordUnset')}
          onPress={() => navigate('ChangePassword')}
        />
        <ListRow
          icon="bell"
          title={t('notifications.title')}
          onPress={() => navigate('NotificationSettings')}
        />
        <ListRow icon="slash" title={t('blocked.title')} onPress={() => navigate('BlockedPeople')} />
      </Card>

      <SectionTitle title={t('profile.help')} />
      <Card divided>
        <ListRow icon="flag" title={t('profile.report')} onPress={() => navigate('Report')} />
        <ListRow icon="life-buoy" title={t('pages.contact')} onPress={() => openPage('contact')} />
        <ListRow icon="shield" title={t('pages.privacy')} onPress={() => openPage('privacy')} />
        <ListRow icon="file-text" title={t('pages.terms')} onPress={() => openPage('terms')} />
      </Card>

      <Button variant="outline" icon="log-out" label={t('common:signOut')} onPress={askToSignOut} />
      <Button variant="dangerText" label={t('deletion.title')} onPress={() => navigate('DeleteAccount')} />
    </Screen>
  );
}
