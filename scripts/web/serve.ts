import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { apps, basePaths, buildFolder } from './apps';

/** Serves the built apps on loopback. Port 0 takes any free port. */
export async function serveBuilds(port: number) {
  const sites = apps
    .map((app) => ({ base: basePaths[app], handle: sirv(buildFolder(app), { dev: true }) }))
    .sort((a, b) => b.base.length - a.base.length);

  const server = createServer((request, response) => {
    const url = request.url ?? '/';
    const site = sites.find(({ base }) => url.startsWith(base));
    if (!site) return response.writeHead(404).end();
    request.url = url.slice(site.base.length - 1);
    site.handle(request, response);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
