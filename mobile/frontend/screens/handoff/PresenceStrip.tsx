import {
  after,
  hasPassed,
  isExpected,
  MINUTE,
  PARTIES,
  presenceTime,
  type JobView,
  type OrderView,
  type Party,
} from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Strip } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatTime } from '@/services/time';
import { nameOf } from './people';

/** After this long, "I'm here" no longer means that they still are. */
const STILL_THERE = 15 * MINUTE;

interface PresenceStripProps {
  order: JobView | OrderView;
  /** By default, everyone whom the courier may yet meet. */
  party?: Party;
}

function Said({ order, party }: Required<PresenceStripProps>) {
  const { t } = useTranslation('handoff');
  const now = useNow();
  const presence = order.handoffs.find((handoff) => handoff.party === party)?.presence;
  const own = 'ordererIs' in order && order.ordererIs === party;
  if (!presence || own || !isExpected(order, party)) return null;

  const arrived = hasPassed(after(presence.at, STILL_THERE), now) ? 'hereEarlier' : 'here';
  const state = presence.inMinutes > 0 ? 'coming' : arrived;
  const words = t(`presence.${state}`, {
    name: nameOf(order, party),
    time: formatTime(presenceTime(presence)),
  });
  return (
    <Strip
      tone={state === 'here' ? 'success' : 'info'}
      icon={state === 'coming' ? 'clock' : 'user-check'}
      text={presence.note ? t('presence.withNote', { words, note: presence.note }) : words}
    />
  );
}

/** What a sender or recipient last told the courier. */
export function PresenceStrip({ order, party }: PresenceStripProps) {
  return (party ? [party] : PARTIES).map((each) => <Said key={each} order={order} party={each} />);
}
