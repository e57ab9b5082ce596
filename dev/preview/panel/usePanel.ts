import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import type { PanelActions, PanelState } from './state';

const client = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

async function ask<Answer>(url: string, input?: object): Promise<Answer> {
  const post = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(input),
  };
  const response = await fetch(url, input && post);
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);
  return answer;
}

export function usePanel(url: string) {
  const state = useQuery(
    { queryKey: [url], queryFn: () => ask<PanelState>(`${url}/state`), refetchInterval: 2000 },
    client,
  );
  const task = useMutation(
    { mutationFn: (run: () => Promise<string>) => run(), onSettled: () => state.refetch() },
    client,
  );
  const actions: PanelActions = {
    signIn: (input) => ask(`${url}/signIn`, input),
    approve: (input) => ask(`${url}/approve`, input),
    postJob: (input) => ask(`${url}/postJob`, input),
  };

  return {
    state: state.data,
    actions,
    busy: task.isPending,
    /** Runs a task, then shows `done` or why it failed. */
    run: (work: () => unknown, done: string) =>
      task.mutate(async () => {
        await work();
        return done;
      }),
    notice: state.error ? 'Not connected. Is npm run dev still running?' : (task.error?.message ?? task.data),
  };
}
