import { formatSpan, WINDOWS } from '@quadhop/contract';
import type { MailCode } from '../../models';

function whatItDoes({ purpose, signUp }: MailCode, hasAccount: boolean): string {
  if (purpose === 'email_change') return 'Enter it in the app to move your Quadhop account to this address.';
  if (purpose === 'deletion') {
    return hasAccount
      ? 'Enter it on the deletion page to delete your Quadhop account for good.'
      : 'No Quadhop account uses this address, so there is nothing to delete. You may have signed up with another.';
  }
  if (hasAccount) {
    return signUp
      ? 'You already have a Quadhop account. Enter the code in the app to sign in to it.'
      : 'Enter it in the app to sign in, or to choose a new password.';
  }
  // The name is a stranger's text until the address is proven, so it stays out of the mail.
  return signUp
    ? `Enter it in the app to finish signing up, with the phone number ending in ${signUp.phone.slice(-4)}.`
    : 'No Quadhop account uses this address yet. Enter the code in the app to make one.';
}

/** Only the mailbox's owner reads this, so it may say whether there is an account. */
export const codeLetter = (request: MailCode, code: string, hasAccount: boolean) => ({
  subject: `${code} is your Quadhop ${request.purpose === 'deletion' ? 'deletion code' : 'code'}`,
  text: [
    `Your code is ${code}.`,
    whatItDoes(request, hasAccount),
    `It works once, for ${formatSpan(WINDOWS.signInCode)}. Nobody from Quadhop, and no courier, will ever ask you for it. If you did not ask for it, ignore this email.`,
  ].join('\n\n'),
});
