import type { CityConfig } from '@civic/contract';
import type { NextFunction, Request, RequestHandler, Response } from 'express';
import helmet from 'helmet';

export function setSecurityHeaders({ mapTileUrl }: CityConfig): RequestHandler {
  const tileOrigins = mapTileUrl === null ? [] : [new URL(mapTileUrl).origin.replace('{s}', '*')];
  return helmet({
    contentSecurityPolicy: {
      // The console loads its own files by relative URL, so upgrading requests would only break plain HTTP on localhost.
      directives: { imgSrc: ["'self'", 'data:', 'blob:', ...tileOrigins], upgradeInsecureRequests: null },
    },
  });
}

/** Keeps API responses out of the caches of proxies, shared computers and the phone's HTTP stack. */
export function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}
