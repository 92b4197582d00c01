/** An expected "no": the API sends it as `{code, message, ...extra}` and a command prints its message. */
export class Refusal extends Error {
  constructor(status, code, message, extra = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.extra = extra;
  }
}

/** Someone else's record answers exactly like an absent one. */
export function found(record, what) {
  if (!record) {
    throw new Refusal(404, 'not_found', `That ${what} was not found.`);
  }
  return record;
}

/** A form shows the message beside `field`. */
export const fieldRefusal = (field, message, code = 'invalid') =>
  new Refusal(422, code, message, { fields: { [field]: message } });

export const signedOut = () =>
  new Refusal(401, 'signed_out', 'Sign in to continue.');
