import compression from 'compression';
import express, { Router } from 'express';

/** The web build, with its one page at every address that a browser may open. */
export function webAppRoutes(root: string): Router {
  return Router()
    .use(compression(), express.static(root))
    .get('/{*rest}', (request, response, next) => {
      if (/\.\w+$/.test(request.path) || !request.accepts('html')) return next();
      response.sendFile('index.html', { root });
    });
}
