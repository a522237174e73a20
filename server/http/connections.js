/** Left to itself, Node's server waits for every kept-alive connection before it closes. */
export function releaseConnectionsOnClose(app) {
  const sockets = new Set();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  app.addHook('preClose', async () => {
    // A busy connection ends after its reply. One that a browser opened ahead of need ends now.
    app.server.keepAliveTimeout = 1;
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });
}
