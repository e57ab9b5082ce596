import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/forms';
import { SpotPicker } from '@/components/places';
import { Button, Icon, IconButton, Row, Strip, Text, Touchable } from '@/components/ui';
import { makeStyles, radius, sizes, space } from '@/constants/theme';
import { useDevice } from '@/context/DeviceContext';
import { useDialog } from '@/context/DialogContext';
import { haptics } from '@/services/haptics';
import { SORTS } from '@/services/jobs/openJobs';
import type { OpenJobsState } from './useOpenJobs';

/** The two ways to order the list: by where the courier is going anyway, or else by a sort. */
export function Ranking({ open: { headingTo, headTo, sort, sortBy, position } }: { open: OpenJobsState }) {
  const { t } = useTranslation(['courier', 'kit']);
  const dialog = useDialog();
  const { apps } = useDevice();
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const unlocated = (!!headingTo || sort === 'nearest') && !!position.source && position.source !== 'device';

  async function locate() {
    if ((await position.locate()).source !== 'denied') return;
    const wanted = await dialog.confirm({
      icon: 'map-pin',
      title: t('open.locationOff'),
      message: t('open.locationOffHint'),
      confirmLabel: t('kit:permission.openSettings'),
      cancelLabel: t('kit:notNow'),
    });
    if (wanted) await apps.openSettings();
  }

  return (
    <>
      <Row gap="none" style={styles.field}>
        <Touchable onPress={() => setPicking(true)} style={styles.destination}>
          <Icon name="compass" size={18} />
          <Text variant="large" color="muted" numberOfLines={1} style={styles.words}>
            {t(headingTo ? 'open.headingTo' : 'open.headingAsk')}
            {headingTo && <Text variant="large"> {headingTo.name}</Text>}
          </Text>
        </Touchable>
        {headingTo && (
          <IconButton icon="x" variant="plain" label={t('open.headingClear')} onPress={() => headTo(null)} />
        )}
      </Row>
      {!headingTo && (
        <Chips
          hideLabel
          label={t('open.sortBy')}
          options={SORTS.map((value) => ({ value, label: t(`open.sort.${value}`) }))}
          value={sort}
          onChange={(chosen) => {
            haptics.tap();
            sortBy(chosen);
          }}
        />
      )}
      {unlocated && (
        <Strip
          tone="neutral"
          icon="crosshair"
          text={t('open.fromCenter')}
          trailing={
            <Button variant="text" label={t('open.locate')} busy={position.locating} onPress={locate} />
          }
        />
      )}
      <SpotPicker
        visible={picking}
        kind="heading"
        title={t('open.headingAsk')}
        value={headingTo}
        onChange={headTo}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: {
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  destination: {
    flex: 1,
    minHeight: sizes.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: 14,
  },
  words: { flex: 1 },
}));
