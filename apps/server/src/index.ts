export { createMailSender } from './create-services';
export type { Services } from './platform';
export { forbidden, HttpError, invalid, notFound, OperatorError } from './platform/errors';
export { bearerToken } from './platform/http/api-request';
export { parseJson, validate } from './platform/http/input';
export type { Mail, MailSender, PushMessage, PushSender } from './platform/senders';
export { readSettings, type Settings } from './platform/settings';
export { createServer, type Server } from './server';
export type { ServerOptions } from './server-options';
