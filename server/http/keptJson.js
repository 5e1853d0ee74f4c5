import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

async function encode(body) {
  const plain = Buffer.from(JSON.stringify(body));
  return { plain, gzipped: await promisify(gzip)(plain) };
}

/** A handler for a large answer, which is read and compressed once for each `readVersion()`. */
export function answerKeptJson(readVersion, readBody) {
  let kept;
  return async (req, res) => {
    const version = await readVersion();
    if (kept?.version !== version) {
      kept = { version, encoded: readBody().then(encode) };
      kept.encoded.catch(() => (kept = undefined));
    }
    const { plain, gzipped } = await kept.encoded;
    const takesGzip = req.acceptsEncodings('gzip');
    if (takesGzip) res.set('Content-Encoding', 'gzip');
    res.vary('Accept-Encoding').type('json');
    res.send(takesGzip ? gzipped : plain);
  };
}
