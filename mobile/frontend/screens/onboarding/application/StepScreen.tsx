import type { Me } from '@quadhop/contract';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusSteps } from '@/components/cards';
import { Header, Screen } from '@/components/navigation';
import { Column, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';
import { MainAction } from '../MainAction';
import { STEPS, type Step } from './progress';

const ICONS = { you: 'user', student: 'hash', payout: 'credit-card', review: 'send' } as const;

export interface StepProps {
  /** Takes the account as it stands once the step is saved. */
  onDone(me: Me): void;
}

interface StepScreenProps extends Pick<ComponentProps<typeof Screen>, 'scrollRef'> {
  step: Step;
  title: string;
  hint: string;
  action: ComponentProps<typeof MainAction>;
  children: ReactNode;
}

const Progress = memo(function Progress({ current }: { current: number }) {
  const { t } = useTranslation('onboarding');
  const steps = STEPS.map((name) => ({ label: t(`wizard.steps.${name}`), icon: ICONS[name] }));
  return <StatusSteps current={current} steps={steps} />;
});

export function StepScreen({ step, title, hint, action, scrollRef, children }: StepScreenProps) {
  const { t } = useTranslation('onboarding');
  const isSent = useMe().courierStatus !== 'none';
  const current = STEPS.indexOf(step);
  const header = isSent ? (
    <Header back title={t('wizard.editTitle')} />
  ) : (
    <Header
      back
      title={t('become')}
      subtitle={t('wizard.progress', { step: current + 1, steps: STEPS.length })}
    />
  );

  return (
    <Screen header={header} scrollRef={scrollRef} footer={<MainAction {...action} />}>
      {!isSent && <Progress current={current} />}
      <Column gap="xs" style={{ marginVertical: space.xs }}>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="muted">{hint}</Text>
      </Column>
      {children}
    </Screen>
  );
}
