import { SOS_HEARTBEAT_INTERVAL_MS, type SosEventName } from '@civic/contract';
import { createSession } from 'better-sse';
import type { Request, Response } from 'express';
import { finished } from 'node:stream';
import type { Dependencies } from '../../dependencies';
import { requirePermission } from '../../http/authentication';

/** Streams until the client closes, its session or permission ends, the database is lost or the server stops. */
export async function streamAlertEvents(
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  await requirePermission(dependencies, request, 'handleSos');
  // Browsers hide the library's keep-alive comments from scripts, so heartbeats are events.
  const stream = await createSession(request, response, { keepAlive: null });

  async function sendEvent(name: SosEventName, data: object = {}): Promise<void> {
    try {
      await requirePermission(dependencies, request, 'handleSos');
      if (stream.isConnected && !response.writableEnded) stream.push(data, name);
    } catch {
      // The client reconnects, and that request gets the error as its response.
      response.end();
    }
  }

  const unsubscribe = await dependencies.liveEvents.subscribe({
    onAlertChange: (id) => void sendEvent('alertChanged', { id }),
    onEnd: () => response.end(),
  });
  const heartbeatTimer = setInterval(() => void sendEvent('heartbeat'), SOS_HEARTBEAT_INTERVAL_MS);
  // Unlike a `close` listener, this also runs if the response has already closed.
  finished(response, () => {
    clearInterval(heartbeatTimer);
    unsubscribe();
  });
  // The first heartbeat follows the subscription, so a list that the client loads after it misses no change.
  await sendEvent('heartbeat');
}
