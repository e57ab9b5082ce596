import { LIMITS } from '@quadhop/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { TextField } from '@/components/forms';
import { Button, FailureStrip, Stars, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useOnline } from '@/hooks/useOnline';

interface RatingCardProps {
  orderId: string;
  /** The first name of the person being rated. */
  name: string;
  myStars: number | null;
}

export function RatingCard({ orderId, name, myStars }: RatingCardProps) {
  const { t } = useTranslation('order');
  const online = useOnline();
  const [stars, setStars] = useState(0);
  const [comment, setComment] = useState('');
  const rate = useApiMutation('rateOrder', { refresh: ['getOrder', 'getJob', 'listEndedJobs'] });
  const given = myStars ?? (rate.isSuccess ? rate.variables.stars : null);

  if (given) {
    return (
      <Card>
        <ListRow title={t('rating.given', { name })} lines={2} trailing={<Stars value={given} />} />
      </Card>
    );
  }

  return (
    <Card>
      <Text variant="section" align="center" role="heading" aria-level={2}>
        {t('rating.ask', { name })}
      </Text>
      <Stars label={t('rating.label')} value={stars} onChange={setStars} />
      {stars > 0 && (
        <>
          <TextField
            hideLabel
            multiline
            label={t('rating.comment')}
            placeholder={t('rating.comment')}
            counter={LIMITS.noteChars}
            value={comment}
            onChangeText={setComment}
          />
          <FailureStrip error={rate.error} />
          <Button
            small
            label={t('rating.send')}
            busy={rate.isPending}
            disabled={!online}
            onPress={() => rate.mutate({ id: orderId, stars, comment })}
          />
        </>
      )}
    </Card>
  );
}
