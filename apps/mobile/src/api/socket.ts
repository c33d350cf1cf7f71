import { systemTimers } from '@railside/client/player';
import { SECOND, SOCKET_PATH, type ServerEvent } from '@railside/domain/core';
import type { MessageArrived } from '@railside/domain/threads';
import { ReconnectingSocket, type SocketServer } from '../lib/reconnectingSocket';
import { renew, serverUrl, sessions } from './client';

export const socketServer: SocketServer = {
  openSocket({ onOpen, onMessage, onClose }) {
    const socket = new WebSocket(serverUrl(SOCKET_PATH).replace(/^http/, 'ws'));
    socket.onopen = onOpen;
    socket.onmessage = (event) => onMessage(String(event.data));
    socket.onclose = (event) => onClose(event.code);
    return {
      send(text) {
        if (socket.readyState === WebSocket.OPEN) socket.send(text);
      },
      close: () => socket.close(),
    };
  },
  token: () => sessions.current()?.accessToken ?? '',
  renewToken: renew,
};

/** The app's standing connection, which brings messages, notifications and word of what has changed. */
export const appSocket = new ReconnectingSocket<ServerEvent | MessageArrived>({
  server: socketServer,
  timers: systemTimers,
  redialMs: 15 * SECOND,
  pingAfterMs: 20 * SECOND,
  answerMs: 10 * SECOND,
});
