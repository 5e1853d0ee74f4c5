// The console repeats each refused call, but without its method or its token.
const REFUSAL_IN_CONSOLE = /^Failed to load resource: the server responded with a status of/;

const tokenOf = (request) => request.headers().authorization;

/** In a call such as 'GET /photos/*', a star stands for the rest of the path. */
function isCall(call, request) {
  const made = `${request.method()} ${new URL(request.url()).pathname}`;
  return call.endsWith('*') ? made.startsWith(call.slice(0, -1)) : made === call;
}

/**
 * Collects what goes wrong in any tab of a browser context: uncaught errors, console errors and
 * refused calls. An excuse counts only from the moment it is given.
 */
export class FaultWatch {
  faults = [];
  #consolePatterns = [];
  #refusals = [];
  #endedTokens = new Set();
  #token;

  constructor(context) {
    context.on('weberror', (fault) => this.faults.push(`Uncaught: ${fault.error().stack}`));
    context.on('console', (message) => this.#onConsole(message));
    context.on('request', (request) => (this.#token = tokenOf(request) ?? this.#token));
    context.on('response', (response) => this.#onResponse(response));
  }

  excuseConsoleError(pattern) {
    this.#consolePatterns.push(pattern);
  }

  excuseRefusal(status, call) {
    this.#refusals.push({ status, call });
  }

  excuseEndOfToken() {
    if (!this.#token) throw new Error('This phone has used no token yet.');
    this.#endedTokens.add(this.#token);
  }

  #onConsole(message) {
    if (message.type() !== 'error' || REFUSAL_IN_CONSOLE.test(message.text())) return;
    const fault = `${message.text()} ${message.location().url}`;
    if (!this.#consolePatterns.some((pattern) => pattern.test(fault))) this.faults.push(fault);
  }

  #onResponse(response) {
    const [status, request] = [response.status(), response.request()];
    if (status < 400) return;
    if (status === 401 && this.#endedTokens.has(tokenOf(request))) return;
    if (this.#refusals.some((one) => one.status === status && isCall(one.call, request))) return;
    this.faults.push(`${status} for ${request.method()} ${request.url()}`);
  }
}
