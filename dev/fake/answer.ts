import { endpoints, parseOrRefuse, Refusal, type EndpointName, type OrderView } from '@quadhop/contract';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { checkoutRoutes } from './checkout';
import { earningRoutes } from './earnings';
import { jobRoutes } from './jobs';
import { expireOverdue } from './moves';
import { orderRoutes } from './orders';
import type { Caller, Routes, World } from './world';

const routes: Routes = {
  ...authRoutes,
  ...accountRoutes,
  ...checkoutRoutes,
  ...orderRoutes,
  ...jobRoutes,
  ...earningRoutes,
};

/** Does what the server's middleware does around a route: sign-in, validation, repeats and listed fields. */
export function answerer(world: World) {
  const firstAnswers = new Map<string, unknown>();

  return (name: EndpointName, args: { id?: string; key?: string }, token: string): unknown => {
    const route = routes[name] as ((input: object, caller: Caller) => unknown) | undefined;
    const { input, output, public: open } = endpoints[name];
    if (!route || output === 'jpeg') throw new Error(`The fake server has no ${name}.`);

    const caller: Caller = {
      world,
      token,
      get user() {
        const user = world.sessions.get(token);
        if (!user) throw new Refusal('signed_out');
        return user;
      },
    };
    const attempt = [name, open || caller.user.me.id, args.key].join();
    const fields = input ? (parseOrRefuse(input, args) as object) : {};
    expireOverdue(world);

    // A checkout may be repeated long after, and gets its order as it is now.
    const placed = name === 'createOrder' && (firstAnswers.get(attempt) as OrderView | undefined);
    if (placed) return output.parse(routes.getOrder?.({ id: placed.id }, caller));

    const answer = firstAnswers.get(attempt) ?? output.parse(route({ ...fields, id: args.id }, caller));
    if (args.key) firstAnswers.set(attempt, answer);
    return answer;
  };
}
