import { userInfo } from 'node:os';
import { OperatorAction, transaction } from '../models';

interface Subject {
  subjectId?: string;
  amountCents?: number;
}

/** Runs an operator's change and records it in the same transaction. The record holds ids, never names. */
export const recorded = <T>(
  action: string,
  subject: Subject | ((result: T) => Subject),
  work: () => Promise<T>,
): Promise<T> =>
  transaction(async () => {
    const result = await work();
    await OperatorAction.create({
      operator: userInfo().username,
      action,
      ...(typeof subject === 'function' ? subject(result) : subject),
    });
    return result;
  });
