import { field, isRefusal, LIMITS, MINUTE, parseOrRefuse, WINDOWS } from '@quadhop/contract';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CodeInput } from '@/components/forms';
import { Header, Screen } from '@/components/navigation';
import { Button, Column, FailureStrip, Strip, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { errorMessage } from '@/services/errorMessage';

/** A new code cancels the last, so the first mail gets a moment to arrive. */
const RESEND_SECONDS = 30;

function ResendButton({ busy, onPress }: { busy: boolean; onPress(): void }) {
  const { t } = useTranslation('account');
  const now = useNow(1000);
  const [shownAt] = useState(now);
  const count = RESEND_SECONDS - Math.round((+now - +shownAt) / 1000);
  if (count <= 0) return <Button variant="text" label={t('code.resend')} busy={busy} onPress={onPress} />;
  return (
    <Text color="muted" align="center" style={styles.note}>
      {t('code.resendIn', { count })}
    </Text>
  );
}

interface CodeStepProps {
  email: string;
  verify(code: string): Promise<unknown>;
  resend(): Promise<unknown>;
  /** Returns to the form that asked for the code, as does the system's back. */
  onBack(): void;
  closeWhenDone?: boolean;
}

/** Takes the place of a screen's form once a code has been mailed. */
export function CodeStep({ email, verify, resend, onBack, closeWhenDone }: CodeStepProps) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const [code, setCode] = useState('');
  const [resends, setResends] = useState(0);
  const check = useMutation({
    mutationFn: async (typed: string) => verify(parseOrRefuse(field.signInCode, typed)),
    onError: (error) => isRefusal(error, 'wrong_code') && setCode(''),
  });
  const again = useMutation({
    mutationFn: resend,
    onMutate: check.reset,
    onSuccess() {
      setCode('');
      setResends(resends + 1);
    },
  });

  usePreventRemove(!check.isSuccess, onBack);
  useEffect(() => {
    if (check.isSuccess && closeWhenDone) navigation.goBack();
  }, [check.isSuccess, closeWhenDone, navigation]);

  function change(typed: string) {
    setCode(typed);
    if (check.isError) check.reset();
  }

  function submit(typed: string) {
    again.reset();
    if (!check.isPending) check.mutate(typed);
  }

  const digits = LIMITS.signInCodeDigits;
  return (
    <Screen
      header={<Header title={t('code.title')} onBack={onBack} />}
      footer={<Button label={t('code.submit')} busy={check.isPending} onPress={() => submit(code)} />}
    >
      <Column gap="xs" style={styles.note}>
        <Text color="muted" align="center">
          {t('code.sentTo', { digits })}
        </Text>
        <Text variant="section" align="center">
          {email}
        </Text>
        <Text color="muted" align="center">
          {t('code.lasts', { minutes: WINDOWS.signInCode / MINUTE })}
        </Text>
      </Column>
      <CodeInput
        autoFocus
        label={t('code.label')}
        length={digits}
        value={code}
        onChange={change}
        onComplete={submit}
        error={check.error ? errorMessage(check.error) : undefined}
      />
      {again.isSuccess && <Strip tone="success" icon="check-circle" text={t('code.resent')} />}
      <FailureStrip error={again.error} />
      <ResendButton key={resends} busy={again.isPending} onPress={() => again.mutate()} />
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: space.md } });
