import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { keptByVersion } from '../geo/keptByVersion.js';

async function encode(body) {
  const plain = Buffer.from(JSON.stringify(body));
  return { plain, gzipped: await promisify(gzip)(plain) };
}

/** A handler for a large answer, which is read and compressed once for each `readVersion()`. */
export function answerKeptJson(readVersion, readBody) {
  const readEncoded = keptByVersion(readVersion, () => readBody().then(encode));
  return async (req, res) => {
    const { plain, gzipped } = await readEncoded();
    const takesGzip = req.acceptsEncodings('gzip');
    if (takesGzip) res.set('Content-Encoding', 'gzip');
    res.vary('Accept-Encoding').type('json');
    res.send(takesGzip ? gzipped : plain);
  };
}
