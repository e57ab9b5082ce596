import { isRefusal } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/cards';
import { Button, Column, FailureStrip } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { usePaymentSetup } from '@/hooks/usePaymentSetup';
import { methodName } from '@/services/words';

export const needsAnotherCard = (error: unknown): boolean =>
  isRefusal(error, 'card_declined', 'card_required');

/** The saved card, with a way to add or change it. */
export function CardRow({ onChanged }: { onChanged?: () => void }) {
  const { t } = useTranslation('request');
  const { card } = useMe();
  const online = useOnline();
  const setup = usePaymentSetup('card');
  return (
    <Column>
      <ListRow
        icon="credit-card"
        title={card ? methodName(card) : t('card.none')}
        subtitle={card ? card.expires && t('card.expires', { date: card.expires }) : t('card.noneHint')}
        trailing={
          <Button
            variant="text"
            label={t(card ? 'card.change' : 'card.add')}
            aria-label={t(card ? 'card.changeLabel' : 'card.add')}
            busy={setup.isPending}
            disabled={!online}
            onPress={() => setup.mutate(undefined, { onSuccess: (me) => me && onChanged?.() })}
          />
        }
      />
      <FailureStrip error={setup.error} />
    </Column>
  );
}
