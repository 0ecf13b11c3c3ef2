import { z } from 'zod';
import { id, idParams, route } from '../route';
import { newLockFields, sealed, wholeHome } from './fields';
import { lock } from './locks';

export const claimRoutes = {
  startClaim: route({
    method: 'POST',
    path: '/claims',
    summary: 'Begin a key agreement. The phone carries the offer to the lock.',
    caller: 'user',
    response: z.object({ id, offer: z.string() }),
  }),
  finishClaim: route({
    method: 'POST',
    path: '/claims/:id/finish',
    summary: "Hand over the lock's answer, and become its owner. Repeating it returns the same lock.",
    caller: 'user',
    params: idParams,
    body: z.object({ answer: sealed, ...newLockFields }).check(wholeHome),
    response: lock,
  }),
};
