import type { College, Me } from '@quadhop/contract';
import { createContext, memo, use, useImperativeHandle, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@/components/cards';
import { Badge } from '@/components/ui';
import { useTheme } from '@/constants/theme';

export interface Picking {
  me: Me | null;
  onPick(college: College): void;
  busyId?: string;
}

const TONES = { yours: 'info', open: 'success', waiting: 'info', waitlist: 'neutral' } as const;

type Standing = keyof typeof TONES | 'joining';

function standingAt({ id, active }: College, { me, busyId }: Picking): Standing {
  if (id === busyId) return 'joining';
  if (me?.campus?.id === id) return 'yours';
  if (active) return 'open';
  return me?.waitlistCampusIds.includes(id) ? 'waiting' : 'waitlist';
}

export const whereabouts = ({ city, state, domains }: College): string =>
  [[city, state].filter(Boolean).join(', '), domains[0]].filter(Boolean).join(' · ');

/** The words reach a row by context, so that another college in its place redraws nothing else. */
const Words = createContext({ title: '', subtitle: '' });
const Line = ({ name }: { name: 'title' | 'subtitle' }) => use(Words)[name];

interface FrameProps {
  standing: Standing;
  withIcon: boolean;
  disabled: boolean;
  pick: RefObject<(() => void) | null>;
}

const Frame = memo(function Frame({ standing, withIcon, disabled, pick }: FrameProps) {
  const { t } = useTranslation(['campus', 'kit']);
  const { colors } = useTheme();
  return (
    <ListRow
      icon={withIcon ? 'book-open' : undefined}
      title={<Line name="title" />}
      subtitle={<Line name="subtitle" />}
      trailing={
        standing === 'joining' ? (
          <ActivityIndicator color={colors.brand} aria-label={t('kit:loading')} />
        ) : (
          <Badge label={t(`badge.${standing}`)} tone={TONES[standing]} />
        )
      }
      disabled={disabled}
      onPress={() => pick.current?.()}
    />
  );
});

export const CollegeRow = memo(function CollegeRow({
  college,
  withIcon,
  ...picking
}: Picking & { college: College; withIcon: boolean }) {
  const pick = useRef<() => void>(null);
  useImperativeHandle(pick, () => () => picking.onPick(college));
  return (
    <Words value={{ title: college.name, subtitle: whereabouts(college) }}>
      <Frame
        standing={standingAt(college, picking)}
        withIcon={withIcon}
        disabled={!!picking.busyId}
        pick={pick}
      />
    </Words>
  );
});
