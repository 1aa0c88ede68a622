import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import sirv from 'sirv';

import sampleFeed from '../sample/feed.json';

const HOST = '127.0.0.1';
const SAMPLE_DIRECTORY = path.join(__dirname, '..', 'sample');

const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Headers', 'Content-Type, If-None-Match, Idempotency-Key, Range'],
  ['Access-Control-Expose-Headers', 'ETag, Retry-After'],
]);

export interface FixtureBehavior {
  /** Waits this long before handling each call. */
  delayMs?: number;
  /** Answers each call with this status and `errorBody`, and stores nothing. */
  statusCode?: number;
  errorBody?: unknown;
  /** Closes the port, so that connections are refused. */
  isRefusing?: boolean;
  /** Replaces the sample feed. */
  feed?: unknown;
}

export interface FixtureServer {
  url: string;
  /** The bodies accepted by `POST /requests`. A repeated Idempotency-Key adds nothing. */
  storedRequests: unknown[];
  /** The Idempotency-Key of every `POST /requests` that arrived, accepted or not. */
  receivedKeys: (string | undefined)[];
  /** Replaces the whole behaviour; `{}` restores normal operation. */
  setBehavior(behavior: FixtureBehavior): Promise<void>;
  close(): Promise<void>;
}

function sendJson(response: ServerResponse, statusCode: number, body: unknown): void {
  response.writeHead(statusCode, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

function sendFeed(request: IncomingMessage, response: ServerResponse, feed: unknown): void {
  const etag = `W/"${createHash('sha256').update(JSON.stringify(feed)).digest('hex')}"`;
  response.setHeader('ETag', etag);
  if (request.headers['if-none-match'] === etag) {
    response.writeHead(304).end();
  } else {
    sendJson(response, 200, feed);
  }
}

/** Listens on loopback. The default `port` of 0 selects a free one. */
export async function startFixtureServer(port = 0): Promise<FixtureServer> {
  const serveSample = sirv(SAMPLE_DIRECTORY, { dev: true });
  const storedRequests: unknown[] = [];
  const storedKeys = new Set<string | undefined>();
  const receivedKeys: (string | undefined)[] = [];
  let currentBehavior: FixtureBehavior = {};

  async function handleCall(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { delayMs, statusCode, errorBody, feed = sampleFeed } = currentBehavior;
    const route = `${request.method} ${request.url}`;
    const key = request.headers['idempotency-key']?.toString();
    response.setHeaders(CORS_HEADERS);
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
      return;
    }
    if (route === 'POST /requests') {
      receivedKeys.push(key);
    }
    const body = await readText(request);
    if (delayMs) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }

    if (statusCode) {
      sendJson(response, statusCode, errorBody ?? { detail: `fixture status ${statusCode}` });
    } else if (route === 'GET /feed') {
      sendFeed(request, response, feed);
    } else if (route === 'POST /requests') {
      if (key === undefined || !storedKeys.has(key)) {
        storedRequests.push(JSON.parse(body));
        storedKeys.add(key);
      }
      response.writeHead(204).end();
    } else if (route.startsWith('GET /media/')) {
      serveSample(request, response);
    } else {
      sendJson(response, 404, { detail: 'Not Found' });
    }
  }

  const server = createServer((request, response) => {
    handleCall(request, response).catch((error: unknown) =>
      sendJson(response, 400, { detail: String(error) }),
    );
  });

  async function close(): Promise<void> {
    if (server.listening) {
      server.close().closeAllConnections();
      await once(server, 'close');
    }
  }

  await once(server.listen(port, HOST), 'listening');
  const boundPort = (server.address() as AddressInfo).port;

  return {
    url: `http://${HOST}:${boundPort}`,
    storedRequests,
    receivedKeys,
    close,
    async setBehavior(behavior) {
      currentBehavior = behavior;
      if (behavior.isRefusing) {
        await close();
      } else if (!server.listening) {
        await once(server.listen(boundPort, HOST), 'listening');
      }
    },
  };
}
