// The server, on a clock that starts at a working day's noon.
import { WORKING_NOON } from '../../rules/testing/checks.js';
import { readConfig } from '../config.js';
import { serve } from '../serve.js';

const offset = WORKING_NOON - Date.now();
const { url } = await serve(readConfig(process.env), { now: () => Date.now() + offset });
console.log(`The noon server is at ${url}`);
