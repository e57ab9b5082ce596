import { formatCents, type EarningTotals } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Gradient, Row, Text } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';

interface FigureProps {
  label: string;
  value: string;
  large?: boolean;
  align?: 'right';
}

function Figure({ label, value, large, align }: FigureProps) {
  return (
    <Column gap="none" role="group" aria-label={label}>
      <Text variant={large ? 'body' : 'caption'} color="onPrimary" align={align}>
        {label}
      </Text>
      <Text variant={large ? 'display' : 'section'} color="onPrimary" align={align}>
        {value}
      </Text>
    </Column>
  );
}

export function Wallet({ totals }: { totals: EarningTotals | undefined }) {
  const { t } = useTranslation('courier');
  const { payoutAccount } = useMe();
  const amount = (cents?: number) => (cents === undefined ? t('earnings.unknown') : formatCents(cents));
  return (
    <Gradient name="wallet" style={styles.card}>
      <Figure large label={t('earnings.today')} value={amount(totals?.todayCents)} />
      <Row wrap justify="space-between">
        <Figure label={t('earnings.week')} value={amount(totals?.weekCents)} />
        <Figure
          align="right"
          label={t('earnings.paidInto')}
          value={
            payoutAccount ? t('earnings.account', { last4: payoutAccount.last4 }) : t('earnings.noAccount')
          }
        />
      </Row>
    </Gradient>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xl, padding: 20, borderRadius: radius.lg } });
