import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, type IconName } from '@/components/ui';
import { circle } from '@/components/ui/IconCircle';
import { space, useTheme } from '@/constants/theme';

const stateTones = { done: 'success', current: 'info', ahead: 'neutral' } as const;

interface StatusStepsProps {
  steps: readonly { label: string; icon: IconName }[];
  /** The index of the present step; `steps.length` once all are done. */
  current: number;
}

export function StatusSteps({ steps, current }: StatusStepsProps) {
  const { t } = useTranslation('kit');
  const { colors, tones } = useTheme();

  function lineInto(index: number) {
    const backgroundColor = index <= current ? tones.success.text : colors.rule;
    return <View style={[styles.line, index > 0 && index < steps.length && { backgroundColor }]} />;
  }

  return (
    <View role="list" style={styles.steps}>
      {steps.map(({ label, icon }, index) => {
        const state = index < current ? 'done' : index === current ? 'current' : 'ahead';
        const tone = stateTones[state];
        const borderColor = state === 'ahead' ? colors.border : tones[tone].text;
        return (
          <View
            key={label}
            accessible
            role="listitem"
            aria-label={t(`step.${state}`, { label })}
            style={styles.step}
          >
            <View style={styles.track}>
              {lineInto(index)}
              <View style={[styles.mark, { borderColor, backgroundColor: tones[tone].tint }]}>
                <Icon name={state === 'done' ? 'check' : icon} size={16} color={tone} />
              </View>
              {lineInto(index + 1)}
            </View>
            <Text
              variant="caption"
              align="center"
              weight={state === 'current' ? 'semibold' : 'regular'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row' },
  step: { flex: 1, gap: space.xs },
  track: { flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2 },
  mark: { ...circle(36), borderWidth: 2 },
});
