import type { LocationView } from '@quadhop/contract';
import { useQueryClient } from '@tanstack/react-query';
import { queryKey } from '@/services/queryKeys';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useLocations = () => useApiQuery('listLocations');

function useChangeList() {
  const queries = useQueryClient();
  return (change: (list: LocationView[]) => LocationView[]) =>
    void queries.setQueryData(queryKey('listLocations'), (list) => list && change(list));
}

export function useSaveLocation() {
  const changeList = useChangeList();
  return useApiMutation('saveLocation', {
    refresh: ['listLocations'],
    onSuccess: (saved) =>
      changeList((list) =>
        list.some(({ id }) => id === saved.id)
          ? list.map((each) => (each.id === saved.id ? saved : each))
          : [...list, saved],
      ),
  });
}

export function useDeleteLocation() {
  const changeList = useChangeList();
  return useApiMutation('deleteLocation', {
    refresh: ['listLocations'],
    onSuccess: (_done, { id }) => changeList((list) => list.filter((each) => each.id !== id)),
  });
}
