import { createPhone, type Phone } from '@smart-lock/app-core';
import { ports } from './ports';

/** The one instance that screens, widgets and background tasks share. */
export const phone: Phone = createPhone(ports);
