import type { Args, EndpointName, Output } from '@quadhop/contract';
import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useSession } from '@/context/SessionContext';
import { useActionKey } from './useActionKey';
import { callWith, useRefresh } from './useApiQuery';
import { usePayingCall } from './usePayingCall';

interface Options<Answer, Variables> extends Omit<
  UseMutationOptions<Answer, Error, Variables>,
  'mutationFn'
> {
  /** Endpoints to refetch afterwards. A refusal often means that they had changed, so it does so too. */
  refresh?: EndpointName[];
}

function useWrite<Answer, Variables>(
  send: (variables: Variables) => Promise<Answer>,
  { refresh: stale = [], ...options }: Options<Answer, Variables> = {},
) {
  const refresh = useRefresh();
  return useMutation({
    mutationFn: (variables: Variables) =>
      send(variables).finally(() => stale.forEach((name) => refresh(name))),
    ...options,
  });
}

type Variables<N extends EndpointName> = unknown extends Args<N> ? void : Args<N>;

export function useApiMutation<N extends EndpointName>(name: N, options?: Options<Output<N>, Variables<N>>) {
  const { call } = useSession();
  return useWrite((args: Variables<N>) => callWith(call, name, args), options);
}

type KeyedName = { [N in EndpointName]: Args<N> extends { key: string } ? N : never }[EndpointName];
type Unkeyed<N extends KeyedName> = Omit<Args<N>, 'key'>;

/** For a write that must take effect once. It supplies the key, and sees any payment through. */
export function useKeyedMutation<N extends KeyedName>(name: N, options?: Options<Output<N>, Unkeyed<N>>) {
  const call = usePayingCall();
  const withKey = useActionKey();
  return useWrite(
    (args: Unkeyed<N>) => withKey(args, (key) => callWith(call, name, { ...args, key })),
    options,
  );
}
