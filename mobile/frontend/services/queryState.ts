import { i18n } from '@/locales';
import { errorMessage } from './errorMessage';

interface QueryLike {
  data: unknown;
  error: unknown;
  isPaused: boolean;
  refetch(): unknown;
}

/** A query as `StateView`'s props. Data in hand wins over a failed refetch, and offline is no endless wait. */
export function queryState({ data, error, isPaused, refetch }: QueryLike) {
  const failure = isPaused ? i18n.t('offline.notLoaded') : error ? errorMessage(error) : null;
  const missing = data === undefined;
  return {
    loading: missing && !failure,
    error: missing ? failure : null,
    onRetry: isPaused ? undefined : () => void refetch(),
  };
}
