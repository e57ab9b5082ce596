import type { College, Me } from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import { Card, ListRow } from '@/components/cards';
import { Badge, Button, IconCircle } from '@/components/ui';
import { useTheme } from '@/constants/theme';
import { useOptionalMe } from '@/hooks/useMe';

/** About what fits above a keyboard. */
const FIRST_ROWS = 5;
const ROOM_FOR_ICONS = 360;

/** One element for every row, which React then has no need to draw again. */
const ICON = <IconCircle icon="book-open" />;

const TONES = { yours: 'info', open: 'success', waiting: 'info', waitlist: 'neutral' } as const;

function badgeFor({ id, active }: College, me: Me | null): keyof typeof TONES {
  if (me?.campus?.id === id) return 'yours';
  if (active) return 'open';
  return me?.waitlistCampusIds.includes(id) ? 'waiting' : 'waitlist';
}

export const whereabouts = ({ city, state, domains }: College): string =>
  [[city, state].filter(Boolean).join(', '), domains[0]].filter(Boolean).join(' · ');

export interface Picking {
  onPick(college: College): void;
  busyId?: string;
}

export function CollegeList({
  label,
  colleges,
  onPick,
  busyId,
}: Picking & { label: string; colleges: College[] }) {
  const { t } = useTranslation(['campus', 'kit']);
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const me = useOptionalMe();
  const [expanded, setExpanded] = useState<College[]>();
  const shown = expanded === colleges ? colleges : colleges.slice(0, FIRST_ROWS);

  return (
    <Card divided label={label}>
      {shown.map((college, place) => {
        const badge = badgeFor(college, me);
        return (
          <ListRow
            // Keyed by place, so that each keystroke only changes the rows' text.
            key={place}
            leading={width / fontScale >= ROOM_FOR_ICONS && ICON}
            title={college.name}
            subtitle={whereabouts(college)}
            trailing={
              college.id === busyId ? (
                <ActivityIndicator color={colors.brand} aria-label={t('kit:loading')} />
              ) : (
                <Badge label={t(`badge.${badge}`)} tone={TONES[badge]} />
              )
            }
            disabled={!!busyId}
            onPress={() => onPick(college)}
          />
        );
      })}
      {shown.length < colleges.length && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('showMore')}
          onPress={() => setExpanded(colleges)}
        />
      )}
    </Card>
  );
}
