import { StyleSheet } from 'react-native';
import { Button, Column, Row, Text } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/Button';
import { space } from '@/constants/theme';

interface PriceBarProps {
  label: string;
  amount: string;
  caption: string;
  muted?: boolean;
  action: ButtonProps;
}

/** Keeps an amount in view beside the button that agrees to it. */
export function PriceBar({ label, amount, caption, muted, action }: PriceBarProps) {
  return (
    <Row gap="sm">
      <Column fill gap="none" role="group" aria-label={label} aria-live="polite">
        <Text variant="title" color={muted ? 'muted' : 'text'}>
          {amount}
        </Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </Column>
      <Button {...action} style={styles.action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: '52%', maxWidth: '60%', paddingHorizontal: space.lg },
});
