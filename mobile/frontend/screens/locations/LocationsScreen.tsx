import { ERRORS, isInsideArea, type LocationView } from '@quadhop/contract';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/components/cards';
import { MapView } from '@/components/map';
import { Header, Screen } from '@/components/navigation';
import { spotLabel } from '@/components/places';
import { Button, Column, IconButton, Row, StateView } from '@/components/ui';
import { useDialog } from '@/context/DialogContext';
import { useDeleteLocation, useLocations } from '@/hooks/useLocations';
import { useCampus } from '@/hooks/useMe';
import { useNotSaved } from '@/hooks/useNotSaved';
import { usePlaces } from '@/hooks/usePlaces';
import type { ScreenProps } from '@/navigation/params';
import { queryState } from '@/services/queryState';

function LocationRow({ location, onEdit }: { location: LocationView; onEdit(): void }) {
  const { t } = useTranslation('account');
  const dialog = useDialog();
  const remove = useDeleteLocation();
  const onError = useNotSaved();
  // One saved at a former campus, or before the area shrank.
  const outside = !isInsideArea(useCampus(), location);
  const { id, label, building, room } = location;

  async function askToDelete() {
    const question = { title: t('locations.deleteTitle', { label }), message: t('locations.editNote') };
    if (
      await dialog.confirm({
        ...question,
        icon: 'trash-2',
        confirmLabel: t('locations.delete'),
        destructive: true,
      })
    )
      remove.mutate({ id }, { onError });
  }

  return (
    <Row gap="xs">
      <Column fill>
        <ListRow
          icon={outside ? 'alert-triangle' : 'map-pin'}
          tone={outside ? 'warning' : 'info'}
          title={label}
          subtitle={outside ? ERRORS.outside_area[1] : spotLabel({ name: building, detail: room })}
          lines={2}
          onPress={onEdit}
        />
      </Column>
      <IconButton
        icon="trash-2"
        variant="plain"
        label={t('locations.deleteName', { label })}
        disabled={remove.isPending}
        onPress={askToDelete}
      />
    </Row>
  );
}

export function LocationsScreen({ navigation }: ScreenProps<'Locations'>) {
  const { t } = useTranslation('account');
  const campus = useCampus();
  const { data: places } = usePlaces();
  const query = useLocations();
  const locations = query.data ?? [];
  const pins = locations
    .filter((location) => isInsideArea(campus, location))
    .map(({ lat, lng, label }) => ({ lat, lng, label, kind: 'saved' as const }));

  return (
    <Screen
      header={<Header back title={t('locations.title')} subtitle={t('locations.subtitle')} />}
      footer={
        <Button icon="plus" label={t('locations.add')} onPress={() => navigation.navigate('EditLocation')} />
      }
      onRefresh={query.refetch}
    >
      <StateView
        {...queryState(query)}
        empty={
          locations.length === 0 && {
            icon: 'map-pin',
            title: t('locations.emptyTitle'),
            message: t('locations.emptyHint'),
          }
        }
      >
        {pins.length > 0 && <MapView pins={pins} area={campus} places={places} height={190} />}
        <Card divided>
          {locations.map((location) => (
            <LocationRow
              key={location.id}
              location={location}
              onEdit={() => navigation.navigate('EditLocation', location)}
            />
          ))}
        </Card>
      </StateView>
    </Screen>
  );
}
