import type { Feature } from '../platform';
import { sendMail } from './queue';

export const mailFeature: Feature = { jobs: [sendMail] };
