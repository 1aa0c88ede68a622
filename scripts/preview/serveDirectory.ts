import { createServer, type Server } from 'node:http';

import sirv from 'sirv';

/** Serves a single-page export on the loopback address and port of `url`. */
export function serveDirectory(directory: string, url: string): Server {
  const { hostname, port } = new URL(url);
  return createServer(sirv(directory, { single: true, etag: true })).listen(Number(port), hostname);
}
