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

type Status = keyof typeof TONES | 'joining';

function statusAt({ id, active }: College, { me, busyId }: Picking): Status {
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
  status: Status;
  withIcon: boolean;
  disabled: boolean;
  pick: RefObject<(() => void) | null>;
}

const Frame = memo(function Frame({ status, withIcon, disabled, pick }: FrameProps) {
  const { t } = useTranslation(['campus', 'kit']);
  const { colors } = useTheme();
  return (
    <ListRow
      icon={withIcon ? 'book-open' : undefined}
      title={<Line name="title" />}
      subtitle={<Line name="subtitle" />}
      trailing={
        status === 'joining' ? (
          <ActivityIndicator color={colors.brand} aria-label={t('kit:loading')} />
        ) : (
          <Badge label={t(`badge.${status}`)} tone={TONES[status]} />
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
        status={statusAt(college, picking)}
        withIcon={withIcon}
        disabled={!!picking.busyId}
        pick={pick}
      />
    </Words>
  );
});
