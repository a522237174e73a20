import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api } from '@/shared/api';
import { disk, network } from './phone';

const nodeAxios = require('../../../node_modules/axios/dist/node/axios.cjs');

/** As the native side does: a part with a `uri` is read from the disk. */
function multipartOf({ data: form, headers }) {
  const body = nodeAxios.toFormData({});
  for (const { fieldName, string, uri, name } of form.getParts()) body.append(fieldName, string ?? disk.get(uri), name);
  headers.set(body.getHeaders());
  return body.getBuffer();
}

// React Native's XMLHttpRequest has no network under jest.
function sendOverHttp(request) {
  // As axios does on a phone.
  if (request.data === undefined) request.headers.setContentType(null);
  const data = request.data instanceof FormData ? multipartOf(request) : request.data;
  return nodeAxios.getAdapter('http')({ ...request, data, proxy: false, onUploadProgress: undefined });
}

export function connectTo(url) {
  Object.assign(api.defaults, { baseURL: url, adapter: sendOverHttp });
  network.isConnected = true;
}

/** Puts the phone online for this file's tests, with the real backend to talk to. */
export function goOnline() {
  const dataDir = mkdtempSync(join(tmpdir(), 'journal-phone-'));
  let server;

  beforeAll(async () => {
    const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir };
    server = spawn(process.execPath, ['server/cli.js', '--local'], { env });
    const url = await new Promise((resolve) =>
      server.stdout.on('data', (line) => String(line).replace(/http:\/\/[\d.]+:\d+/, resolve)),
    );
    connectTo(url);
  });

  afterAll(async () => {
    server.kill();
    await once(server, 'close');
    rmSync(dataDir, { recursive: true });
  });
}
