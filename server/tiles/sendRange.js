/** Sends the part of `bytes` that a Range header asks for, or all if it names no one part of them. */
export function sendRange(req, res, bytes) {
  res.set('Accept-Ranges', 'bytes');
  const ranges = req.range(bytes.length);
  if (ranges?.type !== 'bytes' || ranges.length !== 1) return res.send(bytes);
  const [{ start, end }] = ranges;
  res.status(206).set('Content-Range', `bytes ${start}-${end}/${bytes.length}`);
  return res.send(bytes.subarray(start, end + 1));
}
