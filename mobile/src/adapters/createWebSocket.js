/** Unlike a browser's, React Native's WebSocket accepts headers. */
export function createWebSocket({ url, token }) {
  return new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
}
