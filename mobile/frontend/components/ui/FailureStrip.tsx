import { errorMessage } from '@/services/errorMessage';
import { Strip } from './Strip';

/** Says why a write failed. Without an error it draws nothing. */
export const FailureStrip = ({ error }: { error: unknown }) =>
  error ? <Strip tone="danger" text={errorMessage(error)} /> : null;
