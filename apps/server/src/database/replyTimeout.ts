import type { Socket } from 'node:net';

/**
 * Destroys `socket` if something that it has sent gets no reply for `timeoutMs`. Keep-alive probes are not sent while
 * data is unacknowledged, so TCP alone takes about 15 minutes to detect that a busy connection's host is unreachable.
 */
export function setReplyTimeout(socket: Socket, timeoutMs: number): void {
  let answeredByteCount = socket.bytesWritten;
  socket.prependListener('data', () => (answeredByteCount = socket.bytesWritten));
  socket.setTimeout(timeoutMs).on('timeout', () => {
    if (socket.bytesWritten > answeredByteCount) socket.destroy();
  });
}
