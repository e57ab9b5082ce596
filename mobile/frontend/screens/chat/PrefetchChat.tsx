import { usePrefetchInfiniteQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/SessionContext';
import { pagedQuery } from '@/hooks/useApiQuery';
import { useStored } from '@/hooks/useStored';
import { chatArgs } from './messageCache';
import { OUTBOX } from './useOutbox';
import { TYPED } from './useTypedMessage';

/** For a screen that leads to this chat: loads its sent and unsent messages ahead of the tap. */
export function PrefetchChat({ id }: { id: string }) {
  usePrefetchInfiniteQuery(pagedQuery(useAccount().call, 'listMessages', chatArgs(id)));
  useStored(OUTBOX);
  useStored(TYPED);
  return null;
}
