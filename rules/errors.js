export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  duplicate_nearby: 409,
  id_taken: 409,
  too_large: 413,
  outside_moscow: 422,
  check_too_soon: 429,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
};

/** A request that the rules do not allow. `details` join the code and message in the answer. */
export class Refusal extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUS[code];
    this.details = details;
  }

  toBody() {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

/** The clean value, or an `invalid` Refusal that names the field. */
export function parseInput(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  const [{ path, message }] = error.issues;
  const field = path.join('.');
  throw new Refusal('invalid', field ? `${field}: ${message}` : message, field ? { field } : {});
}
