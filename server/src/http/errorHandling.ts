import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import {
  ApiError,
  ERROR_STATUS,
  type ErrorBody,
} from '@orilla/contract/errors';
import type { ConnectionError, FastifyError, FastifyReply } from 'fastify';
import type { Logger } from 'pino';

const MAX_REPORTED_ISSUES = 10;
/** Socket errors, and the SQLSTATE classes for a lost connection, exhausted resources and shutdown. */
const OUTAGE_CODE_PATTERN = /^(ECONN|EPIPE|ETIMEDOUT|08|53|57)/;
/** pg gives its own connection errors no code. */
const OUTAGE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** The SQLSTATE of a sum that exceeds its column, as after repeated forced debits. */
const NUMERIC_OVERFLOW_CODE = '22003';

type RequestError = Error & Partial<FastifyError>;

function toValidationBody({
  validation = [],
  validationContext,
}: RequestError): ErrorBody {
  const issues = validation.slice(0, MAX_REPORTED_ISSUES).map(issue => ({
    path: [validationContext, ...issue.instancePath.split('/')]
      .filter(Boolean)
      .join('.'),
    message: issue.message,
  }));
  return {
    code: 'invalid_request',
    message: issues.map(issue => `${issue.path}: ${issue.message}`).join('; '),
    details: { issues },
  };
}

function toErrorBody(error: RequestError): ErrorBody {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message, details: error.details };
  }
  if (error.validation) {
    return toValidationBody(error);
  }
  if (error.statusCode === 413) {
    return { code: 'payload_too_large', message: error.message };
  }
  if (error.statusCode && error.statusCode < 500) {
    return { code: 'invalid_request', message: error.message };
  }
  if (error.code === NUMERIC_OVERFLOW_CODE) {
    return {
      code: 'amount_too_large',
      message: 'The resulting amount is too large to store',
    };
  }
  if (
    OUTAGE_CODE_PATTERN.test(error.code ?? '') ||
    OUTAGE_MESSAGE_PATTERN.test(error.message)
  ) {
    return {
      code: 'service_unavailable',
      message: 'The service is temporarily unavailable',
    };
  }
  return {
    code: 'internal_error',
    message: 'The server failed to handle the request',
  };
}

/** Logs a server failure, sets the status and headers of `reply`, and returns the body to send. */
export function prepareErrorReply(
  logger: Logger,
  reply: FastifyReply,
  error: RequestError,
): ErrorBody {
  const body = toErrorBody(error);
  const status = ERROR_STATUS[body.code];
  if (status >= 500) {
    logger.error(
      { err: error, route: reply.request.routeOptions.url },
      'Request failed',
    );
  }
  if (body.details?.retryAfterSeconds) {
    reply.header('retry-after', body.details.retryAfterSeconds);
  }
  reply.status(status).type('application/json');
  return body;
}

export function sendError(
  logger: Logger,
  reply: FastifyReply,
  error: RequestError,
): void {
  reply.send(prepareErrorReply(logger, reply, error));
}

/** Answers a request that Node's HTTP parser rejected, such as one with oversized headers. */
export function sendConnectionError(
  error: ConnectionError,
  socket: Socket,
): void {
  if (socket.writable) {
    const status = ERROR_STATUS.invalid_request;
    const body = JSON.stringify({
      code: 'invalid_request',
      message: `The HTTP request was rejected: ${error.code}`,
    } satisfies ErrorBody);
    socket.write(
      [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'Connection: close',
        'Content-Type: application/json',
        `Content-Length: ${body.length}`,
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}
