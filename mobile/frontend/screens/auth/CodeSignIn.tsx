import { isRefusal, type Args } from '@quadhop/contract';
import { useState } from 'react';
import { useSession } from '@/context/SessionContext';
import { CodeStep } from './CodeStep';
import { FinishSignUp } from './FinishSignUp';

/** What travels with the code. It is held in memory only. */
export type Claim = Omit<Args<'verifyCode'>, 'code'>;

/** The last step of signing up, signing in by code and resetting a password. */
export function CodeSignIn({ claim, onBack }: { claim: Claim; onBack(): void }) {
  const { call, signIn } = useSession();
  const [signUp, setSignUp] = useState(claim.signUp);
  const [provenCode, setProvenCode] = useState<string>();
  const { email } = claim;

  const resend = () => call('requestCode', { email });
  const enter = async (code: string, details = signUp) =>
    signIn(await call('verifyCode', { ...claim, code, signUp: details }));

  const verify = (code: string) =>
    enter(code).catch((error: unknown) => {
      if (!isRefusal(error, 'sign_up_required')) throw error;
      setProvenCode(code);
    });

  const finish = (code: string, details: Claim['signUp']) =>
    enter(code, details).catch(async (error: unknown) => {
      if (!isRefusal(error, 'wrong_code')) throw error;
      // The code ran out while they typed.
      await resend();
      setSignUp(details);
      setProvenCode(undefined);
    });

  return provenCode ? (
    <FinishSignUp email={email} onBack={onBack} onSubmit={(details) => finish(provenCode, details)} />
  ) : (
    <CodeStep email={email} verify={verify} resend={resend} onBack={onBack} />
  );
}
