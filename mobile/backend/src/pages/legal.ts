import {
  COURIER_SHARE_PERCENT,
  feeForDistance,
  formatCents,
  ITEM_MARGIN_PERCENT,
  LIMITS,
  TERMS_VERSION,
} from '@quadhop/contract';
import { runtime } from '../runtime';
import { renderPage } from './render';

const TITLES = {
  privacy: 'Privacy policy',
  terms: 'Terms of use',
  contact: 'Contact us',
  'delete-account': 'Delete your account',
};
export type LegalPage = keyof typeof TITLES;

export interface DeletionForm {
  step: 'email' | 'code' | 'done';
  email: string;
  error?: string;
}

/** Taken from the rules, so that the pages cannot drift from them. */
const FIGURES = {
  version: TERMS_VERSION,
  baseFee: formatCents(feeForDistance(0)),
  feePerKm: formatCents(feeForDistance(1000) - feeForDistance(0)),
  maxFee: formatCents(feeForDistance(Infinity)),
  itemValue: formatCents(LIMITS.itemValueCents),
  itemPounds: LIMITS.itemPounds,
  activeJobs: LIMITS.activeJobs,
  holdPercent: 100 + ITEM_MARGIN_PERCENT,
  sharePercent: COURIER_SHARE_PERCENT,
};

export function renderLegalPage(page: LegalPage, form: DeletionForm = { step: 'email', email: '' }): string {
  const { OPERATOR_NAME, OPERATOR_ADDRESS, OPERATOR_EMAIL, COURIER_API_KEY } = runtime().settings;
  return renderPage(page, {
    ...FIGURES,
    form,
    title: TITLES[page],
    others: Object.entries(TITLES).filter(([path]) => path !== page),
    operator: { name: OPERATOR_NAME, address: OPERATOR_ADDRESS, email: OPERATOR_EMAIL },
    usesCourier: COURIER_API_KEY !== undefined,
  });
}
