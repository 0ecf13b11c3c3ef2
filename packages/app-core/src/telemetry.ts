import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Breadcrumb, TelemetryPort } from './ports';

export function hashId(id: string): string {
  return bytesToHex(sha256(utf8ToBytes(id.toLowerCase()))).slice(0, 12);
}

const REMOVED = '[removed]';
const MAX_DEPTH = 12;
const PRIVATE_KEY =
  /token|secret|password|authorization|cookie|ticket|credential|email|ssid|coord|location|position|geo|region|latitude|longitude|^(home)?(lat|lng|lon)$|^(code|user|request|body|arguments|vars)$/i;
/** Sentry's own identifiers and source positions, without which a crash can be neither stored nor read. */
const VERBATIM_KEY =
  /^(event_id|trace_id|span_id|parent_span_id|debug_meta|sdk|release|dist|filename|abs_path|function|module|timestamp)$/;

const TEXT_RULES: [RegExp, (match: string) => string][] = [
  [/\?[^\s"']*=[^\s"']*/g, () => ''],
  [/\bBearer\s+\S+|\w*PushToken\[[^\]]*\]|[\w.+-]+@[\w-]+\.[\w.-]+/g, () => REMOVED],
  [/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi, hashId],
  // Tokens, keys and hardware ids. A long identifier from the source has no digit, and rarely so many capitals.
  [/[\w-]{20,}/g, (word) => (/\d|([A-Z][^A-Z]*){8}/.test(word) ? REMOVED : word)],
  [/-?\d{1,3}\.\d{3,}/g, () => REMOVED],
];

function scrub(value: unknown, depth: number): unknown {
  if (typeof value === 'string') {
    return TEXT_RULES.reduce((text, [pattern, replace]) => text.replace(pattern, replace), value);
  }
  // Coordinates are the only small fractions that the app handles.
  if (typeof value === 'number') return Math.abs(value) <= 180 && !Number.isInteger(value) ? REMOVED : value;
  if (typeof value !== 'object' || value === null) return value;
  if (depth === MAX_DEPTH) return REMOVED;
  if (Array.isArray(value)) return value.map((item) => scrub(item, depth + 1));
  const kept = Object.entries(value).filter(([key]) => !PRIVATE_KEY.test(key));
  return Object.fromEntries(
    kept.map(([key, item]) =>
      VERBATIM_KEY.test(key) ? [key, item] : [scrub(key, 0), scrub(item, depth + 1)],
    ),
  );
}

/** A copy of a crash report or breadcrumb with no token, address or location in it, and with every id hashed. */
export function scrubTelemetry<Event>(event: Event): Event {
  return scrub(event, 0) as Event;
}

/** Monitoring that fails must not take anything else with it. */
export function harmless(telemetry: TelemetryPort): TelemetryPort {
  function quietly(report: () => void): void {
    try {
      report();
    } catch {
      // There is nowhere left to report it.
    }
  }
  return {
    breadcrumb: (breadcrumb: Breadcrumb) => quietly(() => telemetry.breadcrumb(breadcrumb)),
    error: (error) => quietly(() => telemetry.error(error)),
  };
}
