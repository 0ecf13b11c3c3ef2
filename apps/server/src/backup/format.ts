import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { z } from 'zod';
import { errorCode, OperatorError } from '../platform/errors';

// A backup is gzipped JSON lines: a header, batches of rows, and an end. A row is Postgres's own text for it,
// which both engines read back exactly. Gzip's checksum and the end line show any damage.

export const FORMAT = 'smart-lock-backup';
export const VERSION = 1;

const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  createdAt: z.iso.datetime(),
  migrations: z.array(z.object({ name: z.string(), hash: z.string() })).min(1),
  masterKey: z.hex().length(64),
});
export type Header = z.infer<typeof headerSchema>;

const batchSchema = z.object({ table: z.string(), rows: z.array(z.string()) });
export type Batch = z.infer<typeof batchSchema>;

const endSchema = z.object({ totalRows: z.number() });
export type End = z.infer<typeof endSchema>;

const OPENING = Buffer.from(`{"format":"${FORMAT}",`);

function unzipped(file: string): AsyncIterable<Buffer> & NodeJS.ReadableStream & { destroy(): void } {
  // The reader hears of a failure from the stream itself.
  return pipeline(createReadStream(file), createGunzip(), () => undefined);
}

function explain(file: string, error: unknown, fault: string): OperatorError {
  if (error instanceof OperatorError) return error;
  const code = errorCode(error);
  return new OperatorError(code?.startsWith('E') ? `Cannot read ${file} (${code}).` : `${file} ${fault}.`);
}

/** Looks at the first bytes alone, so that a large foreign file is refused at once. */
async function refuseForeign(file: string): Promise<void> {
  const fault = 'is not a smart-lock backup, or is damaged';
  try {
    for await (const chunk of unzipped(file)) {
      if (chunk.subarray(0, OPENING.length).equals(OPENING)) return;
      break;
    }
  } catch (error) {
    throw explain(file, error, fault);
  }
  throw new OperatorError(`${file} ${fault}.`);
}

function parseHeader(file: string, line: unknown): Header {
  if (z.object({ version: z.number() }).parse(line).version > VERSION) {
    throw new OperatorError(`${file} was written by a newer release of smart-lock. Upgrade to open it.`);
  }
  return headerSchema.parse(line);
}

/** Reads the whole file, and throws an `OperatorError` unless it is sound. */
export async function readBackup(file: string, load?: (batch: Batch) => Promise<void>): Promise<Header> {
  await refuseForeign(file);
  const input = unzipped(file);
  const lines = createInterface({ input })[Symbol.asyncIterator]();
  const next = async <Line>(parse: (line: unknown) => Line): Promise<Line> => {
    try {
      const { value } = await lines.next();
      return parse(value === undefined ? undefined : JSON.parse(value));
    } catch (error) {
      throw explain(file, error, 'is damaged or cut short');
    }
  };
  try {
    const header = await next((line) => parseHeader(file, line));
    for (let rows = 0; ;) {
      const entry = await next((line) =>
        batchSchema.or(endSchema.extend({ totalRows: z.literal(rows) })).parse(line),
      );
      if ('totalRows' in entry) break;
      rows += entry.rows.length;
      await load?.(entry);
    }
    await next((line) => z.undefined().parse(line));
    return header;
  } finally {
    input.destroy();
  }
}
