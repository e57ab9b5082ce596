import { useTranslation } from 'react-i18next';
import Svg, { Polygon } from 'react-native-svg';
import { sizes, useTheme } from '@/constants/theme';
import { circle } from './IconCircle';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const SCORES = [1, 2, 3, 4, 5];
const OUTLINE = '12,2.5 15,8.6 21.7,9.5 16.8,14.2 18,20.9 12,17.7 6,20.9 7.2,14.2 2.3,9.5 9,8.6';

function Star({ lit, size }: { lit: boolean; size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Polygon
        points={OUTLINE}
        fill={lit ? colors.star : 'none'}
        stroke={lit ? colors.star : colors.muted}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

type StarsProps = { value: number } & (
  { label: string; onChange(stars: number): void } | { label?: undefined; onChange?: undefined }
);

/** Shows a rating or, with `onChange`, takes one. */
export function Stars({ value, label, onChange }: StarsProps) {
  const { t } = useTranslation('kit');
  if (!onChange) {
    return (
      <Row gap="xs" accessible role="img" aria-label={t('stars', { count: value })}>
        {SCORES.map((score) => (
          <Star key={score} lit={score <= Math.round(value)} size={18} />
        ))}
      </Row>
    );
  }
  return (
    <Row gap="xs" justify="center" role="radiogroup" aria-label={label}>
      {SCORES.map((score) => (
        <Touchable
          key={score}
          role="radio"
          aria-label={t('stars', { count: score })}
          aria-checked={score === value}
          onPress={() => onChange(score)}
          style={circle(sizes.target)}
        >
          <Star lit={score <= value} size={34} />
        </Touchable>
      ))}
    </Row>
  );
}
