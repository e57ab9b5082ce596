import {
  formatPhone,
  isActive,
  isExpected,
  type HandoffView,
  type OrderView,
  type Party,
} from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { Avatar, Badge, Button, Column, IconButton, Row, SectionTitle } from '@/components/ui';
import { useDialog } from '@/context/DialogContext';
import { formatTime } from '@/services/time';
import { nameOf } from './people';
import { useLinkActions } from './useLinkActions';

const WAY_ICONS = { share: 'share', text: 'message-square' } as const;

interface LinksCardProps {
  order: OrderView;
  onCorrect(party: Party): void;
}

function Friend({ order, handoff, onCorrect }: LinksCardProps & { handoff: HandoffView }) {
  const { t } = useTranslation('handoff');
  const dialog = useDialog();
  const { party, code, linkOpenedAt } = handoff;
  const link = useLinkActions(party);

  const name = nameOf(order, party);
  const expected = isExpected(order, party);
  const done = !expected && (party === 'sender' ? !!order.pickedUpAt : order.outcome === 'handed_over');
  const status = linkOpenedAt ? t('links.opened', { time: formatTime(linkOpenedAt) }) : t('links.unopened');

  async function openMenu() {
    const actions = [
      ...(expected ? [] : (['share', 'text'] as const)),
      ...(isActive(order.status) ? (['correct'] as const) : []),
      'replace' as const,
    ];
    const options = actions.map((value) => ({ value, label: t(`links.menu.${value}`) }));
    const action = await dialog.choose({
      icon: 'user',
      title: order[`${party}Name`] ?? name,
      message: formatPhone(order[`${party}Phone`] ?? ''),
      options,
    });
    if (action === 'correct') onCorrect(party);
    else if (action === 'replace') await link.replace(order);
    else if (action) await link.send(order, action);
  }

  return (
    <Column role="group" aria-label={name}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={code ? t('links.withCode', { status, code }) : status}
        lines={2}
        trailing={
          <Row gap="none">
            {done && <Badge tone="success" label={t('links.done')} />}
            <IconButton
              icon="more-horizontal"
              variant="plain"
              label={t('links.more', { name })}
              disabled={link.replacing}
              onPress={openMenu}
            />
          </Row>
        }
      />
      {expected && (
        <Row gap="sm">
          {(['share', 'text'] as const).map((way) => (
            <Column fill key={way}>
              <Button
                small
                variant={way === 'share' && !linkOpenedAt ? 'primary' : 'outline'}
                icon={WAY_ICONS[way]}
                label={t(`links.${way}`)}
                aria-label={t(`links.${way}Label`, { name })}
                disabled={link.replacing}
                onPress={() => link.send(order, way)}
              />
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}

export function LinksCard({ order, onCorrect }: LinksCardProps) {
  const { t } = useTranslation('handoff');
  const friends = order.handoffs.filter(({ party, linkUrl }) => linkUrl && party !== order.ordererIs);
  if (friends.length === 0) return null;
  return (
    <Card divided label={t('links.title')}>
      <SectionTitle title={t('links.title')} hint={t('links.hint', { count: friends.length })} />
      {friends.map((handoff) => (
        <Friend key={handoff.party} order={order} handoff={handoff} onCorrect={onCorrect} />
      ))}
    </Card>
  );
}
