import { SOCKET_PATH } from '@railside/domain/core';
import { createLiveSocket, type Connection, type SocketHandlers } from '../lib/liveSocket';
import { renew, serverUrl, sessions } from './client';

export function openSocket({ onOpen, onMessage, onClose }: SocketHandlers): Connection {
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
}

export const appSocket = createLiveSocket({
  connect: openSocket,
  token: () => sessions.current()?.accessToken ?? '',
  renewToken: renew,
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
  random: Math.random,
});
