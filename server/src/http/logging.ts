import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

// Logs name routes, never URLs or bodies: those hold positions and link codes.

interface LoggedError extends Record<string, unknown> {
  type: string;
  message: string;
  stack: string;
}

function withoutAddresses(text = ''): string {
  return text.replace(/[^\s<>/@]+@[^\s<>/@]+/g, '[address]');
}

/** Leaves out the fields in which PostgreSQL and SMTP errors quote user data. */
export function describeError(error: FastifyError): LoggedError {
  return {
    type: error.name,
    code: error.code,
    message: withoutAddresses(error.message),
    stack: withoutAddresses(error.stack),
  };
}

export async function logResponse(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const isRoutine = request.method === 'GET' && reply.statusCode < 400;
  request.log[isRoutine ? 'debug' : 'info'](
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    },
    'request',
  );
}
