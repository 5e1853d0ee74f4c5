import express from 'express';

// Expo puts a hash of the contents in these files' names.
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

export function serveWebBuild(webDir) {
  const setHeaders = (res, file) =>
    res.set('Cache-Control', HASHED_FILE.test(file) ? 'max-age=31536000, immutable' : 'no-cache');
  return express
    .Router()
    .use(express.static(webDir, { setHeaders }))
    .get('/*screen', (req, res, next) => {
      if (req.accepts(['json', 'html']) !== 'html') return next();
      res.set('Cache-Control', 'no-cache').sendFile('index.html', { root: webDir });
    });
}
