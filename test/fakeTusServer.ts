import { defaultOptions, type HttpRequest, type HttpResponse } from 'tus-js-client';

interface ReceivedChunk {
  offset: number;
  length: number;
  authorization: string | undefined;
}

function createResponse(status: number, headers: Record<string, number> = {}): HttpResponse {
  return {
    getStatus: () => status,
    getHeader: (name) => headers[name]?.toString(),
    getBody: () => '',
    getUnderlyingObject: () => null,
  };
}

/** Answers the real tus client in place of the network, for one upload of `sizeBytes`. */
export function installFakeTusServer(sizeBytes: number) {
  const server = {
    storedBytes: 0,
    chunks: [] as ReceivedChunk[],
    /** The status of the response to each chunk. */
    chunkStatus: 204,
    /** A chunk at or after this offset gets no response. */
    stallOffset: Infinity,
  };

  async function receiveChunk(headers: Record<string, string>, body: Uint8Array): Promise<HttpResponse> {
    const offset = Number(headers['Upload-Offset']);
    if (offset >= server.stallOffset) return new Promise(() => {});
    if (server.chunkStatus !== 204) return createResponse(server.chunkStatus);
    server.chunks.push({ offset, length: body.length, authorization: headers.Authorization });
    server.storedBytes = offset + body.length;
    return createResponse(204, { 'Upload-Offset': server.storedBytes });
  }

  function createRequest(method: string, url: string): HttpRequest {
    const headers: Record<string, string> = {};
    return {
      getMethod: () => method,
      getURL: () => url,
      getHeader: (name) => headers[name],
      setHeader: (name, value) => (headers[name] = value),
      setProgressHandler: () => {},
      abort: async () => {},
      getUnderlyingObject: () => null,
      send: async (body) =>
        method === 'HEAD'
          ? createResponse(200, { 'Upload-Offset': server.storedBytes, 'Upload-Length': sizeBytes })
          : receiveChunk(headers, body),
    };
  }

  defaultOptions.httpStack = { createRequest, getName: () => 'fake' };
  return server;
}
