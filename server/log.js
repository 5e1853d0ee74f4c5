import pino from 'pino';

// Database and mail errors carry the offending values in extra fields, and may quote an address.
const hideAddresses = (text) => text?.replace(/[^\s<>"'(=/]+@[^\s<>"')]+/g, '[address]');
const serializers = {
  err: ({ name, code, stack }) => ({ name, code, stack: hideAddresses(stack) }),
  msg: hideAddresses,
};

export function createLog(config, destination) {
  return pino({ level: config.logLevel, serializers }, destination);
}

/** One line a request. The query is left out, since it holds what drivers search for and where. */
export function logRequests(log) {
  return (req, res, next) => {
    const started = performance.now();
    res.on('close', () => {
      const ms = Math.round(performance.now() - started);
      // Only a matched route is safe to name: any other path is the caller's own text.
      const route = req.route?.path ?? 'other';
      log.info({ method: req.method, route, status: res.statusCode, ms }, 'request');
    });
    next();
  };
}
