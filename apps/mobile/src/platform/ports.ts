import './random-values';
import type { PhonePorts } from '@smart-lock/app-core';
import { widget } from '../widget/widget';
import { commonPorts } from './common-ports';
import { device } from './device';
import { location } from './location';
import { network } from './network';
import { notifications } from './notifications';
import { watchOsEvents } from './os-events';
import { createBleRadio } from './radio/ble-radio';
import { secrets, storage } from './storage';
import { startTelemetry } from './telemetry';

export const ports: PhonePorts = {
  ...commonPorts,
  telemetry: startTelemetry(),
  radio: createBleRadio(commonPorts.clock),
  device,
  storage,
  secrets,
  network,
  location,
  notifications,
  widget,
  events: watchOsEvents,
};
