import { z } from 'zod';
import { idParams, route } from '../route';
import { latitude, longitude, senseRadius } from './fields';

export const CALIBRATION_ACCURACY_M = 50;

export const senseConfig = z.object({ mode: z.enum(['off', 'notify', 'auto']), radiusM: z.int() });
export type SenseConfig = z.infer<typeof senseConfig>;

export const calibration = z.object({
  lat: latitude,
  lng: longitude,
  accuracyM: z.number().min(0).max(CALIBRATION_ACCURACY_M, 'Move outdoors and retry.'),
});

export const senseRoutes = {
  updateSense: route({
    method: 'PATCH',
    path: '/locks/:id/sense',
    summary: "Change the caller's Sense mode or radius for this lock",
    caller: 'user',
    params: idParams,
    body: z.object({ mode: senseConfig.shape.mode.optional(), radiusM: senseRadius.optional() }),
    response: senseConfig,
  }),
  calibrateLock: route({
    method: 'POST',
    path: '/locks/:id/calibration',
    summary: "Store this position as the lock's home",
    caller: 'user',
    params: idParams,
    body: calibration,
    response: z.object({ homeLat: z.number(), homeLng: z.number() }),
  }),
};
