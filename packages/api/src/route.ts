import { z } from 'zod';

/** Who may call a route. API keys act as users, within the route's `scope`. */
export type Caller = 'anyone' | 'user' | 'bridge';

/** One HTTP route. The server, the typed client and the OpenAPI document are all made from these. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  caller: Caller;
  /** The scope that lets an API key call this route. Without one, keys are refused. */
  scope?: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** A JSON body. */
  body?: z.ZodType;
  /** The body is a file of this media type, in place of JSON. */
  upload?: string;
  /** A JSON answer. With neither this nor `download`, the answer is 204. */
  response?: z.ZodType;
  /** The answer is a file of this media type, in place of JSON. */
  download?: string;
}

export function route<const R extends Route>(definition: R): R {
  return definition;
}

export const id = z.uuid();
export const idParams = z.object({ id });
export const timestamp = z.iso.datetime({ offset: true });

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  /** The request field at fault, as a dotted path. */
  field: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function page<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
