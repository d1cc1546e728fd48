import type { RequestListener } from 'node:http';
import helmet from 'helmet';
import sirv from 'sirv';
import { createAssociationFiles } from './associationFiles';
import type { ServerSettings } from './settings';

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      'font-src': ["'self'"],
      'style-src': ["'self'", "'unsafe-inline'"],
      // The timer worker starts from a blob.
      'worker-src': ["'self'", 'blob:'],
      // The app must also work over plain http on a local network.
      'upgrade-insecure-requests': null,
    },
  },
  // Browsers report these two as errors over plain http.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  strictTransportSecurity: { includeSubDomains: false },
});

export function createRequestHandler(
  settings: ServerSettings,
  webDirectory: string,
): RequestListener {
  const associationFiles = createAssociationFiles(settings);
  const serveWebApp = sirv(webDirectory, {
    single: true,
    etag: true,
    brotli: true,
    gzip: true,
    setHeaders(response, path) {
      const isContentHashed = /^\/assets\/.+\.\w+$/.test(path);
      response.setHeader(
        'Cache-Control',
        isContentHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  return (request, response) => {
    setSecurityHeaders(request, response, () => {
      const [path = ''] = (request.url ?? '').split('?');
      const associationFile = associationFiles.get(path);
      if (path === '/healthz') {
        response
          .writeHead(200, {
            'Content-Type': 'text/plain',
            'Cache-Control': 'no-store',
          })
          .end('ok');
      } else if (associationFile) {
        response
          .writeHead(200, { 'Content-Type': 'application/json' })
          .end(associationFile);
      } else {
        // No asset needs partial content, and sirv throws on an inverted range.
        delete request.headers.range;
        serveWebApp(request, response);
      }
    });
  };
}
