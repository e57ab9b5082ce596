import type { EndpointName, Input, Output, PublicEndpointName } from '@quadhop/contract';
import type { Request, Response } from 'express';
import type { Viewer } from '../services/accounts/sessions';

export interface Exchange {
  request: Request;
  response: Response;
}

/** Each gives its endpoint's output, or the response once it has answered by itself. */
export type Controllers = {
  [N in EndpointName]: (
    call: Exchange & { viewer: N extends PublicEndpointName ? undefined : Viewer; input: Input<N> },
  ) => Promise<Output<N> | Response>;
};

/** Makes a controller that acts, then answers with what `show` reads. */
export const thenShow =
  <Shown, Needed>(show: (call: { viewer: Viewer; input: Needed }) => Promise<Shown>) =>
  <Given extends Needed>(act: (viewer: Viewer, input: Given) => Promise<unknown>) =>
  async (call: { viewer: Viewer; input: Given }): Promise<Shown> => {
    await act(call.viewer, call.input);
    return show(call);
  };

export const DONE = { ok: true } as const;

export const thenDone = thenShow(async () => DONE);
