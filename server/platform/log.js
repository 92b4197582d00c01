import pino from 'pino';

// Database errors carry the offending row in other fields, so only these are kept.
const describeError = ({ code, message, stack }) => ({ code, message, stack });

const MAX_UNWRITTEN_BYTES = 1024 * 1024;
const RETRY_MS = 1000;

// A full disk under the log must not end the server. Lines wait for room, and past a limit are dropped.
function standardOutput() {
  const output = pino.destination({
    sync: false,
    maxLength: MAX_UNWRITTEN_BYTES,
  });
  const retry = setTimeout(() => output.write(''), RETRY_MS).unref();
  return output.on('error', () => retry.refresh());
}

export const createLog = (level, destination = standardOutput()) =>
  pino(
    {
      level,
      serializers: { err: describeError },
      timestamp: pino.stdTimeFunctions.isoTime,
    },
    destination,
  );
