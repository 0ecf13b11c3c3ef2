import { timingSafeEqual } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { RandomBytes } from '@smart-lock/protocol';
import Fastify from 'fastify';
import { z } from 'zod';
import { OperatorError } from './errors';
import { createPrivateFile } from './files';
import { bearerToken } from './http/api-request';
import { hashSecret, newSecret } from './secrets';

// Only one process can open the embedded database, so a command that needs it asks the server that has it. The
// way in is a loopback port whose address and secret are in the data folder, where the master key is too.

const addressSchema = z.object({ url: z.string(), token: z.string() });
const answerSchema = z.object({ result: z.string() }).or(z.object({ error: z.string() }));

function addressFile(dataDir: string): string {
  return join(dataDir, 'control.json');
}

/** Returns the way to close it. */
export async function openControlPort(
  dataDir: string,
  randomBytes: RandomBytes,
  perform: (request: unknown) => Promise<string>,
): Promise<() => Promise<void>> {
  const token = newSecret(randomBytes);
  const app = Fastify({ forceCloseConnections: true });
  app.addHook('onRequest', async (request, reply) => {
    const known = timingSafeEqual(hashSecret(bearerToken(request) ?? ''), hashSecret(token));
    return known ? undefined : reply.code(401).send();
  });
  app.post('/', ({ body }) =>
    perform(body).then(
      (result) => ({ result }),
      (error: Error) => ({ error: error.message }),
    ),
  );
  const path = addressFile(dataDir);
  await rm(path, { force: true });
  const close = async (): Promise<void> => {
    await app.close();
    await rm(path, { force: true });
  };
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  app.server.unref();
  await createPrivateFile(path, (file) => file.writeFile(JSON.stringify({ url, token })));
  return close;
}

/** Undefined if no server answers for this folder. */
export async function askRunningServer(dataDir: string, request: object): Promise<string | undefined> {
  let answer;
  try {
    const { url, token } = addressSchema.parse(JSON.parse(await readFile(addressFile(dataDir), 'utf8')));
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(request) });
    answer = answerSchema.parse(await response.json());
  } catch {
    return undefined;
  }
  if ('error' in answer) throw new OperatorError(answer.error);
  return answer.result;
}
