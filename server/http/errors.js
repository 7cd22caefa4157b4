import { isOutage } from '../database/outage.js';
import { logError } from '../log.js';
import { Refusal } from './refusal.js';

export const BODY_LIMIT_BYTES = 32 * 1024;

const NOT_JSON = ['invalid-json', 'The body must be a JSON object.'];
const FASTIFY_FAULTS = {
  FST_ERR_CTP_BODY_TOO_LARGE: ['body-too-large', `The body is over ${BODY_LIMIT_BYTES} bytes.`],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: ['unsupported-media-type', 'Send the body as application/json.'],
  FST_ERR_CTP_EMPTY_JSON_BODY: NOT_JSON,
  FST_ERR_CTP_INVALID_JSON_BODY: NOT_JSON,
};

function describeViolation({ keyword, instancePath, params, message, parentSchema }, part) {
  const field = instancePath.slice(1) || `The ${part}`;
  if (keyword === 'required') return `${params.missingProperty} is missing.`;
  if (keyword === 'additionalProperties')
    return `${params.additionalProperty} is not a field here.`;
  if (keyword === 'enum') {
    return `${field} must be one of: ${params.allowedValues.map(String).join(', ')}.`;
  }
  if (parentSchema.description) return `${field} must be ${parentSchema.description}.`;
  return `${field} ${message}.`;
}

/** Turns whatever a route threw into a Refusal, and logs it if the fault is ours. */
export function refusalFor(error, request) {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const cause = describeViolation(error.validation[0], error.validationContext);
    return new Refusal(400, 'invalid-request', cause);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const fault = FASTIFY_FAULTS[error.code] ?? ['invalid-request', 'The request is malformed.'];
    return new Refusal(error.statusCode, ...fault);
  }
  logError('request-failed', error, { route: `${request.method} ${request.routeOptions.url}` });
  return isOutage(error)
    ? new Refusal(503, 'database-unavailable', 'The database is not answering.', { retryAfter: 5 })
    : new Refusal(500, 'server-error', 'The server failed. Try again.');
}

export function answerError(error, request, reply) {
  const { status, code, message, retryAfter } = refusalFor(error, request);
  if (retryAfter) reply.header('retry-after', retryAfter);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(status).send({ error: code, message });
}
