import { Address, AddressProof, ERRORS, parseOrRefuse } from '@quadhop/contract';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import { toRefusal } from '../middleware/errors';
import { renderLegalPage, type DeletionForm, type LegalPage } from '../pages/legal';
import { requestCode } from '../services/accounts/codes';
import { deleteAccountByCode } from '../services/deletion/deleteAccount';
import { spendAllowance } from '../services/rateLimit';

export const showLegalPage =
  (page: LegalPage): RequestHandler =>
  (_request, response) =>
    response.send(renderLegalPage(page));

const Typed = z.object({ email: z.string(), code: z.string().optional() }).catch({ email: '' });

/** The form is sent twice: with an address, then with its code too. No cookie is involved, so none can be forged. */
export const answerDeletionForm: RequestHandler = async (request, response) => {
  const typed = Typed.parse(request.body);
  const step = typed.code === undefined ? 'email' : 'code';
  const show = (form: Omit<DeletionForm, 'email'>) =>
    response
      .set('Cache-Control', 'no-store')
      .send(renderLegalPage('delete-account', { email: typed.email, ...form }));
  try {
    await spendAllowance('signedOut', request.ip ?? '');
    if (step === 'email') await requestCode('deletion', parseOrRefuse(Address, typed));
    else await deleteAccountByCode(parseOrRefuse(AddressProof, typed));
    show({ step: step === 'email' ? 'code' : 'done' });
  } catch (error) {
    const { code, message } = toRefusal(error);
    response.status(ERRORS[code][0]);
    show({ step, error: message });
  }
};
