import * as z from 'zod';
import {idSchema} from '../schemas/common';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Needs no bearer token. */
  public?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** Without one, success is 204. */
  response?: z.ZodType;
  /** Success is 201. */
  creates?: true;
  /** Of a response that is not JSON. */
  contentType?: string;
}

export type EndpointGroup = Record<string, Endpoint>;

export const byId = z.object({id: idSchema});
