import { StyleSheet } from 'react-native';
import { Row, Text } from '@/components/ui';
import { formatCents } from '@quadhop/contract';

interface AmountRowProps {
  label: string;
  cents: number;
  detail?: string;
  total?: boolean;
}

export function AmountRow({ label, cents, detail, total }: AmountRowProps) {
  return (
    <Row accessible>
      <Text variant={total ? 'section' : 'body'} style={styles.label}>
        {label}
        {!!detail && <Text color="muted"> · {detail}</Text>}
      </Text>
      <Text variant={total ? 'title' : 'strong'}>{formatCents(cents)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
