import * as Sentry from '@sentry/react-native';
import { scrubTelemetry, type TelemetryPort } from '@smart-lock/app-core';
import { ignore } from './ignore';

const silent: TelemetryPort = { breadcrumb: ignore, error: ignore };

// Native crash reports do not pass through `beforeSend`, so the native SDKs must not collect addresses at all.
const nativeOptions = {
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableNetworkTracking: false,
};

/** Off unless the build names a DSN. */
export function startTelemetry(): TelemetryPort {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return silent;
  try {
    Sentry.init({
      dsn,
      ...nativeOptions,
      sendDefaultPii: false,
      enableAutoPerformanceTracing: false,
      enableCaptureFailedRequests: false,
      integrations: (defaults) => defaults.filter(({ name }) => name !== 'Breadcrumbs'),
      beforeBreadcrumb: (breadcrumb) => scrubTelemetry(breadcrumb),
      beforeSend: (event) => scrubTelemetry(event),
    });
  } catch {
    return silent;
  }
  return {
    breadcrumb: (breadcrumb) => Sentry.addBreadcrumb(breadcrumb),
    error: (error) => void Sentry.captureException(error),
  };
}
