import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, ListRow } from '@/components/cards';
import { Button, Column, Gradient, Row, Strip, Text } from '@/components/ui';
import { makeStyles, space } from '@/constants/theme';
import { useSession } from '@/context/SessionContext';
import { useChosenCollege } from '@/hooks/useChosenCollege';
import type { ScreenProps } from '@/navigation/params';
import { usePrefetchDirectory } from '@/screens/campus/useDirectory';
import { Mark, QuadDrawing } from './QuadDrawing';

const SHORT_SCREEN = 700;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const { ending } = useSession();
  const { forget } = useChosenCollege();
  usePrefetchDirectory();

  function signUp() {
    forget();
    navigation.navigate('SignUp');
  }

  const Buttons = short ? Row : Column;
  return (
    <ScrollView bounces={false} style={styles.page} contentContainerStyle={styles.grow}>
      <Gradient
        name="header"
        style={[styles.grow, { paddingTop: insets.top + (short ? space.lg : space.xl) }]}
      >
        <Column gap={short ? 'md' : 'xl'} style={styles.column}>
          <Row gap="sm">
            <Mark size={30} />
            <Text variant="title" weight="bold" color="onPrimary" role="heading">
              {t('common:appName')}
            </Text>
          </Row>
          <Column gap="sm">
            <Text variant={short ? 'hero' : 'display'} color="onPrimary">
              {t('welcome.headline')}
            </Text>
            <Text variant={short ? 'body' : 'large'} color="onPrimary">
              {t('welcome.pitch')}
            </Text>
          </Column>
        </Column>
        <View aria-hidden style={styles.drawing}>
          <QuadDrawing />
        </View>
      </Gradient>
      <Column style={[styles.column, { paddingTop: space.sm, paddingBottom: insets.bottom + space.lg }]}>
        {ending === 'deleted' && <Strip tone="success" icon="check-circle" text={t('welcome.deleted')} />}
        <Buttons>
          <Button label={t('welcome.signUp')} onPress={signUp} style={styles.grow} />
          <Button
            variant="outline"
            label={t('welcome.signIn')}
            onPress={() => navigation.navigate('SignIn')}
            style={styles.grow}
          />
        </Buttons>
        <Card
          label={t('welcome.earn')}
          onPress={() => navigation.navigate('FindCollege')}
          style={styles.earn}
        >
          <ListRow
            gradient
            chevron
            icon="navigation"
            title={t('welcome.earn')}
            subtitle={t('welcome.earnHint')}
          />
        </Card>
      </Column>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  grow: { flexGrow: 1 },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: space.xl },
  // The overlap hides a hairline of blue at fractional heights.
  drawing: { flexGrow: 1, minHeight: 160, marginTop: space.sm, marginBottom: -1 },
  earn: { paddingVertical: space.md },
}));
