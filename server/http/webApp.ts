import path from 'node:path';
import express from 'express';
import serveCompressed from 'express-static-gzip';

// These folders have a hash or a version in every path.
const IMMUTABLE = /^(_expo|assets|pdfjs)[\\/]/;

/** Serves the browser build, with its precompressed files where the browser takes them. */
export function webApp(webDir: string): express.Router {
  const files = serveCompressed(webDir, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: (response, file) => {
        const immutable = IMMUTABLE.test(path.relative(webDir, file));
        response.setHeader('Cache-Control', immutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    },
  });
  return express.Router().use(files, (request, response, next) => {
    // Any other page is a screen of the app. A missing file stays missing.
    if (path.extname(request.path)) return next();
    request.url = '/index.html';
    return files(request, response, next);
  });
}
