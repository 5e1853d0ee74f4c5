import { serve } from '../serve.js';

export async function run(config) {
  const { url, services, close } = await serve(config);
  services.search.warmUp();
  services.tiles.warmUp();
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (closing ??= close()));
  console.log(`Free Parking Map is at ${url}`);
}
