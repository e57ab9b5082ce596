import type { College } from '@quadhop/contract';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card } from '@/components/cards';
import { Button, Divider, KeptReady } from '@/components/ui';
import { CollegeRow, type Picking } from './CollegeRow';

/** About what fits above a keyboard. */
const FIRST_ROWS = 5;
const ROOM_FOR_ICONS = 360;

const RULE = <Divider />;

const ShowMore = memo(function ShowMore({ onExpand }: { onExpand(expanded: true): void }) {
  const { t } = useTranslation('campus');
  return <Button variant="text" icon="chevron-down" label={t('showMore')} onPress={() => onExpand(true)} />;
});

interface CollegeListProps extends Picking {
  label: string;
  colleges: College[];
  /** These fill a short list with hidden rows, since changing a row is far quicker than making one. */
  spares?: College[];
}

export function CollegeList({ label, colleges, spares = [], ...picking }: CollegeListProps) {
  const { width, fontScale } = useWindowDimensions();
  const [expanded, setExpanded] = useState(false);
  const [listed, setListed] = useState(colleges);
  if (listed !== colleges) {
    setListed(colleges);
    setExpanded(false);
  }
  const shown = expanded ? colleges : colleges.slice(0, FIRST_ROWS);

  return (
    <Card label={label}>
      {[...shown, ...spares.slice(shown.length, FIRST_ROWS)].map((college, place) => (
        // Keyed by place, so that each keystroke only changes the rows' text.
        <KeptReady key={place} shown={place < shown.length}>
          {place > 0 && RULE}
          <CollegeRow college={college} withIcon={width / fontScale >= ROOM_FOR_ICONS} {...picking} />
        </KeptReady>
      ))}
      <KeptReady shown={shown.length < colleges.length}>
        {RULE}
        <ShowMore onExpand={setExpanded} />
      </KeptReady>
    </Card>
  );
}
