import type { OrderType } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ListRow } from '@/components/cards';
import { Badge, Column, IconCircle, Row, Text } from '@/components/ui';
import { TYPE_ICONS } from '@/constants/icons';
import { space } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { isStarted } from '@/screens/request/draft';
import { SettleDraft } from '@/screens/request/SettleDraft';
import { useDraft } from '@/screens/request/useDraft';

function Tile({ type, wide }: { type: OrderType; wide?: boolean }) {
  const { t } = useTranslation(['order', 'common']);
  const navigation = useAppNavigation();
  const { draft } = useDraft(type);
  const title = t(`common:orderType.${type}`);
  const hint = t(`home.tile.${type}`);
  const badge = draft && isStarted(draft.values) && (
    <>
      <Badge tone="warning" label={t('home.draft')} />
      {draft.unanswered && <SettleDraft draft={draft} />}
    </>
  );
  const label = [title, hint, badge && t('home.draft')].filter(Boolean).join('. ');
  const open = () => navigation.navigate('NewRequest', { type });

  if (wide) {
    return (
      <Card label={label} onPress={open} style={styles.wide}>
        <ListRow gradient chevron icon={TYPE_ICONS[type]} title={title} subtitle={hint} trailing={badge} />
      </Card>
    );
  }
  return (
    <Card label={label} onPress={open} style={styles.tile}>
      <Row align="flex-start" justify="space-between" gap="xs">
        <IconCircle gradient icon={TYPE_ICONS[type]} />
        {badge}
      </Row>
      <Column gap="none">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      </Column>
    </Card>
  );
}

export function RequestTiles() {
  return (
    <>
      <Tile wide type="person_to_person" />
      <Row align="stretch">
        <Tile type="dining" />
        <Tile type="restaurant" />
      </Row>
      <Row align="stretch">
        <Tile type="kiosk" />
        <Tile type="package" />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  wide: { paddingHorizontal: space.md },
  tile: { flex: 1, gap: space.sm, padding: space.md },
});
