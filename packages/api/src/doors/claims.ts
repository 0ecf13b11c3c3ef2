import { z } from 'zod';
import { id, idParams, route } from '../route';
import { newLockFields, sealed, wholeHome } from './fields';
import { lock } from './locks';

export const claimRoutes = {
  startClaim: route({
    method: 'POST',
    path: '/claims',
    summary: "Begin a key agreement with a lock. The phone carries the server's offer to it.",
    caller: 'user',
    body: z.object({ hello: sealed, ...newLockFields }).check(wholeHome),
    response: z.object({ id, offer: z.string() }),
  }),
  finishClaim: route({
    method: 'POST',
    path: '/claims/:id/finish',
    summary: "Hand over the lock's proof and first report. Repeating it returns the same lock.",
    caller: 'user',
    params: idParams,
    body: z.object({ proof: sealed }),
    response: lock,
  }),
};
