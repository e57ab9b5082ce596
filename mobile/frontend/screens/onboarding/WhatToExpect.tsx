import { courierShare, feeForDistance, formatCents, LIMITS, type College } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { Column, Icon, Row, Text, type IconName } from '@/components/ui';

const USUAL_TRIP_KM = 2;

const payFor = (meters: number) => formatCents(courierShare(feeForDistance(meters)));

function Need({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} size={18} />
      <Column fill>
        <Text>{text}</Text>
      </Column>
    </Row>
  );
}

/** What the work pays and needs. `college` is given to someone who has yet to prove an address there. */
export function WhatToExpect({ college }: { college?: College }) {
  const { t } = useTranslation('onboarding', { keyPrefix: 'expect' });
  const domain = college?.active && college.domains[0];
  return (
    <>
      <Card>
        <Column gap="none" accessible>
          <Text color="muted" align="center">
            {t('trip', { km: USUAL_TRIP_KM })}
          </Text>
          <Text variant="hero" align="center">
            {t('range', { least: payFor(1), most: payFor(USUAL_TRIP_KM * 1000) })}
          </Text>
          <Text color="muted" align="center">
            {t('tips')}
          </Text>
        </Column>
      </Card>
      <Card>
        <ListRow gradient icon="zap" title={t('paid')} subtitle={t('paidDetail')} />
        <ListRow gradient icon="compass" title={t('near')} subtitle={t('nearDetail')} />
        <ListRow
          gradient
          icon="clock"
          title={t('free')}
          subtitle={t('freeDetail', { jobs: LIMITS.activeJobs })}
        />
      </Card>
      <Card>
        <Text variant="section" role="heading" aria-level={2}>
          {t('needs')}
        </Text>
        {college && <Need icon="mail" text={domain ? t('needEmail', { domain }) : t('needAnyEmail')} />}
        <Need icon="hash" text={t('needId')} />
        <Need icon="credit-card" text={t('needAccount')} />
      </Card>
    </>
  );
}
