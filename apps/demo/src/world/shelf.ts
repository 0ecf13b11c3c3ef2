import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '@smart-lock/server';

const FORMAT = 1;

/**
 * The house's files: the flash memory of each lock and bridge, and what stands where. Writes are synchronous, so
 * that one made during a jump of the clock is over before time moves on.
 */
export class Shelf {
  constructor(private readonly folder: string) {}

  read(name: string): string | undefined {
    const file = join(this.folder, name);
    return existsSync(file) ? readFileSync(file, 'utf8') : undefined;
  }

  write(name: string, text: string): void {
    const file = join(this.folder, name);
    mkdirSync(this.folder, { recursive: true, mode: 0o700 });
    writeFileSync(`${file}.next`, text, { mode: 0o600 });
    renameSync(`${file}.next`, file);
  }

  load<Content>(name: string): Content | undefined {
    const text = this.read(`${name}.json`);
    if (text === undefined) return undefined;
    const refusal = (why: string): Error =>
      new OperatorError(
        `${join(this.folder, name)}.json ${why}. Set SMART_LOCK_DATA to a new folder to start afresh.`,
      );
    let saved: { format: number; content: Content };
    try {
      saved = JSON.parse(text) as typeof saved;
    } catch {
      throw refusal('is damaged');
    }
    if (saved.format !== FORMAT) throw refusal('was written by another release');
    return saved.content;
  }

  save(name: string, content: object): void {
    this.write(`${name}.json`, JSON.stringify({ format: FORMAT, content }));
  }
}
