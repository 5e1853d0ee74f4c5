const listeners = new Set();
let state;

/** Changes the phone's connection: `type` is 'wifi', 'cellular' or 'none'. */
export function setConnection(type, { isConnectionExpensive = type === 'cellular' } = {}) {
  const isConnected = type !== 'none';
  state = { type, isConnected, details: isConnected ? { isConnectionExpensive } : null };
  listeners.forEach((listener) => listener(state));
}

setConnection('wifi');

export default {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
