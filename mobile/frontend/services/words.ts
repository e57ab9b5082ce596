import type { PaymentMethodView, Person } from '@quadhop/contract';
import { i18n } from '@/locales';

type Part = string | false | null | undefined;

/** "0.8 km · 41 min left" */
export const dotted = (...parts: Part[]): string => parts.filter(Boolean).join(' · ');

/** "4.8 stars", or "New" before the first rating. */
export const ratingOf = ({ ratingAvg, ratingCount }: Person): string =>
  ratingCount > 0 ? i18n.t('rating.stars', { average: ratingAvg.toFixed(1) }) : i18n.t('rating.new');

/** "Visa ending 4242" */
export const methodName = ({ brand, last4 }: PaymentMethodView): string =>
  i18n.t('paymentMethod', { brand, last4 });
