import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream, rmSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.wasm': 'application/wasm',
};

interface PreviewServer {
  url: string;
  close(): void;
}

function exportDevEntry(devDirectory: string): string {
  // `expo export` only writes inside its project root.
  const outputDirectory = path.join(devDirectory, 'dist');
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: devDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return outputDirectory;
}

/** Exports the dev entry for the browser and serves it on a free loopback port. */
export async function startPreviewServer(devDirectory: string): Promise<PreviewServer> {
  const rootDirectory = exportDevEntry(devDirectory);
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const requestedPath = path.join(rootDirectory, path.normalize(decodeURIComponent(pathname)));
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    // Every other path is a route of the single-page app.
    const filePath = isFile ? requestedPath : path.join(rootDirectory, 'index.html');
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    );
    createReadStream(filePath).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      rmSync(rootDirectory, { recursive: true });
    },
  };
}
