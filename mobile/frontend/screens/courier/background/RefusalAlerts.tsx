import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog, useIsModalOpen } from '@/context/DialogContext';
import { useStored } from '@/hooks/useStored';
import { isShowing, openNotification } from '@/navigation/actions';
import { haptics } from '@/services/haptics';
import { MOVES, type Move } from '@/services/jobs/moves';

/** A move may be refused long after its tap, when the courier is on some other screen. */
export function RefusalAlerts() {
  const { t } = useTranslation('courier');
  const navigation = use(NavigationContainerRefContext);
  const dialog = useDialog();
  const modalOpen = useIsModalOpen();
  const [moves] = useStored(MOVES);
  const told = useRef(new Set<string>());

  const tell = useEffectEvent(async (move: Move) => {
    haptics.error();
    if (isShowing(navigation, 'Job', { id: move.jobId })) return;
    const wanted = await dialog.confirm({
      icon: 'alert-circle',
      title: t(`sync.refused.${move.kind}`),
      message: `${t('trip', move)}\n${move.refusal?.message}`,
      confirmLabel: t('mine.open'),
      cancelLabel: t('sync.later'),
    });
    if (wanted && navigation) openNotification(navigation, { opens: 'job', orderId: move.jobId });
  });

  useEffect(() => {
    if (modalOpen) return;
    for (const move of moves ?? []) {
      if (!move.refusal || told.current.has(move.key)) continue;
      told.current.add(move.key);
      void tell(move);
    }
  }, [moves, modalOpen]);

  return null;
}
