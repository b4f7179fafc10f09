import express from 'express';
import { startHttpServer } from './startHttpServer.mjs';

const CRC32C_POLYNOMIAL = 0x82f63b78;

/** Returns the base64 checksum with which the client verifies an upload. */
function computeCrc32c(bytes) {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) crc = (crc >>> 1) ^ (crc & 1 ? CRC32C_POLYNOMIAL : 0);
  }
  const checksum = Buffer.alloc(4);
  checksum.writeInt32BE(~crc);
  return checksum.toString('base64');
}

/** Returns the file in a multipart/related upload, whose first part is the object's metadata. */
function parseUpload(request) {
  const [, boundary] = request.get('Content-Type').match(/boundary=(.+)/);
  const filePart = request.body.toString('latin1').split(`--${boundary}`)[2];
  const [, contentType, content] = filePart.match(/^\r\nContent-Type: (.+?)\r\n\r\n(.*)\r\n$/s);
  return { contentType, bytes: Buffer.from(content, 'latin1') };
}

/** Starts a mock of the Cloud Storage JSON API with one bucket in `location`. */
export function startStorageServer({ location }) {
  const files = new Map();

  function describeObject(name) {
    const { bytes, contentType } = files.get(name);
    return { name, contentType, size: String(bytes.length), crc32c: computeCrc32c(bytes) };
  }

  const server = express()
    .get('/b/:bucket', (_request, response) => response.json({ location }))
    .post('/upload/storage/v1/b/:bucket/o', express.raw({ type: '*/*' }), (request, response) => {
      files.set(request.query.name, parseUpload(request));
      response.json(describeObject(request.query.name));
    })
    .get('/b/:bucket/o', ({ query }, response) => {
      const names = [...files.keys()].filter((name) => name.startsWith(query.prefix));
      response.json({ items: names.sort().map(describeObject) });
    })
    .all('/b/:bucket/o/:name', ({ params }, response, next) => {
      if (files.has(params.name)) next();
      else response.status(404).json({ error: { code: 404, message: 'No such object' } });
    })
    .get('/b/:bucket/o/:name', ({ params, query }, response) => {
      if (query.alt === 'media') response.send(files.get(params.name).bytes);
      else response.json(describeObject(params.name));
    })
    .delete('/b/:bucket/o/:name', ({ params }, response) => {
      files.delete(params.name);
      response.status(204).end();
    });
  return startHttpServer(server);
}
