import { column, defineModel, nullable } from './define';

export type CodePurpose = 'sign_in' | 'email_change' | 'deletion';

/** A request to prove a mailbox. Its code is made when the mail leaves. */
export const MailCode = defineModel('mail_codes', {
  id: column.id,
  addressDigest: column.text,
  purpose: column.oneOf<CodePurpose>(),
  /** Who asked, for a change of address. */
  userId: nullable(column.uuid),
  email: column.text,
  signUp: nullable(column.json<{ name: string; phone: string }>()),
  codeDigest: nullable(column.text),
  sentAt: nullable(column.date),
  createdAt: column.now,
});
export type MailCode = InstanceType<typeof MailCode>;
