import pino from 'pino';

// Database errors carry the offending row in other fields, so only these are kept.
const describeError = ({ code, message, stack }) => ({ code, message, stack });

export const createLog = (level, destination) =>
  pino(
    {
      level,
      serializers: { err: describeError },
      timestamp: pino.stdTimeFunctions.isoTime,
    },
    destination,
  );
