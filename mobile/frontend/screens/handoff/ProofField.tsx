import {
  LIMITS,
  mayComeBack,
  NO_CODE_REASONS,
  type HandoffProof,
  type JobView,
  type Party,
} from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chips, CodeInput } from '@/components/forms';
import { Button, Column, Row, Strip, Text } from '@/components/ui';
import { handoffOf, nameOf } from './people';
import { ScanSheet } from './ScanSheet';

interface ProofFieldProps {
  job: JobView;
  /** Whose code it is. */
  party: Party;
  /** Null until there is a whole code, or a reason for having none. */
  value: HandoffProof | null;
  onChange(proof: HandoffProof | null): void;
  error?: string;
  /** From a refusal, which can be newer than the job. */
  triesLeft?: number;
}

/** The courier types or scans a code, or says why there is none. Only the server knows if it is right. */
export function ProofField({ job, party, value, onChange, error, triesLeft }: ProofFieldProps) {
  const { t } = useTranslation('handoff');
  const [partial, setPartial] = useState('');
  const [scanning, setScanning] = useState(false);
  const [explaining, setExplaining] = useState(false);

  const allTries = LIMITS.handoffCodeTries;
  const tries = Math.min(triesLeft ?? allTries, handoffOf(job, party)?.triesLeft ?? allTries);
  const reason = value && 'noCodeReason' in value ? value.noCodeReason : null;

  function takeDigits(code: string) {
    const whole = code.length === LIMITS.handoffCodeDigits;
    setPartial(whole ? '' : code);
    onChange(whole ? { code } : null);
  }

  function explain(wanted: boolean) {
    setExplaining(wanted);
    takeDigits('');
  }

  if (explaining || reason || tries === 0) {
    return (
      <Column>
        {tries === 0 && <Strip tone="warning" icon="lock" text={t('proof.locked')} />}
        <Chips
          label={t('proof.why')}
          hint={t('proof.whyHint')}
          error={value ? undefined : error}
          options={NO_CODE_REASONS.map((each) => ({ value: each, label: t(`noCodeReason.${each}`) }))}
          value={reason}
          onChange={(noCodeReason) => onChange({ noCodeReason })}
        />
        {tries > 0 && <Button variant="text" label={t('proof.useCode')} onPress={() => explain(false)} />}
      </Column>
    );
  }

  const warning = tries < allTries && t('proof.triesLeft', { count: tries });
  const hint = t(party === 'sender' && mayComeBack(job) ? 'proof.freshHint' : 'proof.hint', {
    name: nameOf(job, party),
    digits: LIMITS.handoffCodeDigits,
  });

  return (
    <Column>
      <CodeInput
        label={t('proof.code')}
        length={LIMITS.handoffCodeDigits}
        value={value && 'code' in value ? value.code : partial}
        onChange={takeDigits}
        // iOS's number pad has no key that closes it.
        onComplete={() => Keyboard.dismiss()}
        error={error && value && warning ? t('proof.refused', { error, triesLeft: warning }) : error}
      />
      {!error && (
        <Text variant="caption" color={warning ? 'warning' : 'muted'} align="center">
          {warning || hint}
        </Text>
      )}
      <Row>
        <Column fill>
          <Button
            small
            variant="outline"
            icon="maximize"
            label={t('proof.scan')}
            onPress={() => setScanning(true)}
          />
        </Column>
        <Column fill>
          <Button variant="text" label={t('proof.noCode')} onPress={() => explain(true)} />
        </Column>
      </Row>
      {scanning && <ScanSheet onCode={takeDigits} onClose={() => setScanning(false)} />}
    </Column>
  );
}
