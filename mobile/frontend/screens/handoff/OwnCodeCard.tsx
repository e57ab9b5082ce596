import { codeToQr, mayComeBack, type OrderView, type Party } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '@/components/cards';
import { CodeDigits } from '@/components/forms';
import { Text } from '@/components/ui';
import { makeStyles, radius, space, useTheme } from '@/constants/theme';
import { handoffOf } from './people';

export function OwnCodeCard({ order, party }: { order: OrderView; party: Party }) {
  const { t } = useTranslation('handoff');
  const { colors } = useTheme();
  const styles = useStyles();
  const code = handoffOf(order, party)?.code;
  if (!code) return null;
  return (
    <Card label={t('own.code')}>
      <Text variant="section" align="center" role="heading" aria-level={2}>
        {t(party === 'sender' && mayComeBack(order) ? 'own.return' : `own.${party}`)}
      </Text>
      <View accessible role="img" aria-label={t('own.qr')} style={styles.qr}>
        <QRCode value={codeToQr(code)} size={126} color={colors.black} backgroundColor={colors.white} />
      </View>
      <CodeDigits label={t('own.code')} value={code} />
      <Text variant="caption" color="muted" align="center">
        {t('own.inPerson')}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // A scanner needs a white margin, in dark mode too.
  qr: { alignSelf: 'center', padding: space.lg, borderRadius: radius.md, backgroundColor: colors.white },
}));
