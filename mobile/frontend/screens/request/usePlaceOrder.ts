import { isActive, isRefusal, type Args, type Output } from '@quadhop/contract';
import { CommonActions } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '@/context/DialogContext';
import { useRefresh } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useKeepOrder } from '@/hooks/useKeepOrder';
import { usePayingCall } from '@/hooks/usePayingCall';
import { useUploadPhoto } from '@/hooks/useUploadPhoto';
import { isFinalRefusal } from '@/services/backend';
import { haptics } from '@/services/haptics';
import { newDraft, type Draft } from './draft';
import { fulfills } from './orderRequest';
import { useDraft } from './useDraft';

/** Sends a draft, and on success shows its order in place of the form and checkout. */
export function usePlaceOrder(draft: Draft) {
  const { t } = useTranslation('request');
  const navigation = useAppNavigation();
  const dialog = useDialog();
  const queries = useQueryClient();
  const keepOrder = useKeepOrder();
  const refresh = useRefresh();
  const call = usePayingCall();
  const upload = useUploadPhoto();
  const { change, replace } = useDraft(draft.values.type);
  const [requoted, setRequoted] = useState<Output<'quote'>>();
  const mutationKey = ['createOrder', draft.key];

  const mutation = useMutation({
    mutationKey,
    async mutationFn(request: Args<'createOrder'>) {
      await Promise.all(draft.values.photos.map((key) => upload(key)));
      await change({ unanswered: true });
      const order = await call('createOrder', request).catch(async (error: unknown) => {
        // Had an earlier try made the order, the server would have answered with it.
        if (isFinalRefusal(error) || isRefusal(error, 'action_required', 'payment_pending'))
          await change({ unanswered: false });
        throw error;
      });
      return { order, isEarlier: draft.unanswered && !(isActive(order.status) && fulfills(order, request)) };
    },
    async onSuccess({ order, isEarlier }) {
      keepOrder(order);
      refresh('listOrders');
      haptics.success();
      navigation.dispatch((state) =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [
            ...state.routes.slice(0, 1),
            { key: order.id, name: 'OrderDetail', params: { id: order.id } },
          ],
        }),
      );
      if (!isEarlier) return replace(null);
      await change(newDraft(draft.values, draft.tipCents));
      void dialog.success({ title: t('checkout.earlierTitle'), message: t('checkout.earlierMessage') });
    },
    async onError(error, { pickup, dropoff }) {
      haptics.error();
      if (isRefusal(error)) refresh('getMe');
      if (isRefusal(error, 'amount_changed')) {
        refresh('listPlaces');
        // Without a new quote the old amount is sent again, and is refused again.
        setRequoted(await call('quote', { pickup, dropoff }).catch(() => undefined));
      }
    },
  });

  function place(request: Args<'createOrder'>) {
    if (!queries.isMutating({ mutationKey })) mutation.mutate(request);
  }

  return { ...mutation, place, requoted };
}
