import type { ErrorBody } from '@smart-lock/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../engine';
import { errorCode, HttpError } from '../errors';
import { TooManyRequestsError } from '../rate-limits';

/** Postgres refused a value that the schemas let through: out of range, or too long to index. */
const UNSTORABLE_VALUE = /^(22003|22007|22008|22009|54000)$/;
/** Two transactions were in each other's way, or one removed what the other refers to. */
const COLLISION = /^(40001|40P01|23503)$/;

function explain(error: unknown, request: FastifyRequest): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (isDatabaseUnavailable(error))
    return new HttpError(503, 'unavailable', 'The server is busy. Try again shortly.');
  const code = errorCode(error) ?? '';
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const megabytes = Number((request.routeOptions.bodyLimit / 1024 ** 2).toPrecision(2));
    return new HttpError(413, 'too_large', `That is too large: the limit is ${megabytes} MB.`, 'body');
  }
  if (UNSTORABLE_VALUE.test(code))
    return new HttpError(400, 'invalid_request', 'A number, date or text is out of range.');
  if (COLLISION.test(code))
    return new HttpError(409, 'conflict', 'Someone changed this at the same moment. Try again.');
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    return new HttpError(Number(error.statusCode), 'invalid_request', error.message);
  }
  return undefined;
}

export function sendFailure(log: Logger, error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const failure =
    explain(error, request) ?? new HttpError(500, 'internal', 'Something went wrong on the server.');
  const facts = { err: error, method: request.method, route: request.routeOptions.url };
  if (failure.status === 500) log.error(facts, 'A request failed');
  else if (failure !== error && COLLISION.test(errorCode(error) ?? ''))
    log.warn(facts, 'Two changes collided');
  if (failure instanceof TooManyRequestsError) reply.header('retry-after', failure.retryAfterSeconds);
  if (failure.status === 401) reply.header('www-authenticate', 'Bearer');
  const body: ErrorBody = { code: failure.code, message: failure.message, field: failure.field };
  reply
    .removeHeader('content-disposition')
    .code(failure.status)
    .type('application/json; charset=utf-8')
    .send(body);
}
