import { z } from 'zod';
import { readIfPresent } from './durable-file';

function jsonOf(path: string, text: string): unknown {
  try {
    // Some editors begin a file with a byte-order mark.
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch (error) {
    // The parser's message can quote the file, which holds passwords.
    const position = /position (\d+)/.exec(String(error))?.[1];
    const where = position ? ` at line ${text.slice(0, Number(position)).split('\n').length}` : '';
    throw new Error(`${path} is not valid JSON${where}. Check its commas, quotes and brackets.`);
  }
}

/** Reads a JSON file, and names the setting at fault in one line. Undefined if there is no such file. */
export async function readConfig<Config>(
  path: string,
  schema: z.ZodType<Config>,
): Promise<Config | undefined> {
  const text = await readIfPresent(path);
  if (text === undefined) return undefined;
  const result = schema.safeParse(jsonOf(path, text));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path: at, message }) =>
    at.length > 0 ? `${z.core.toDotPath(at)}: ${message}` : message,
  );
  throw new Error(`${path}: ${faults.join('; ')}`);
}
