// Serves the API and Expo's dev server to a phone on the same network.
import os from 'node:os';
import dotenv from 'dotenv';
import { readConfig } from '../server/config.js';
import { serve } from '../server/serve.js';
import { runExpo } from './expo.js';

function localNetworkAddress() {
  const addresses = Object.values(os.networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Home routers hand out 192.168; the other private ranges are often a VPN or Docker.
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? 'localhost';
}

dotenv.config({ quiet: true });
const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || localNetworkAddress();
const server = await serve(
  readConfig({
    HOST: '0.0.0.0',
    LOG_LEVEL: 'warn',
    CORS_ORIGINS: 'http://localhost:8081',
    ...process.env,
  }),
);
const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${host}:${new URL(server.url).port}`;
console.log(`The phone reaches the API at ${apiUrl}`);

// Ctrl+C reaches Expo too, and the database closes once Expo has ended.
process.on('SIGINT', () => {});
await runExpo(['start', ...process.argv.slice(2)], {
  EXPO_PUBLIC_API_URL: apiUrl,
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
}).finally(server.close);
