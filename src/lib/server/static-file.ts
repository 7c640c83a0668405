import mime from 'mime';
import parseRange from 'range-parser';
import type { ResolvedPath } from '../files/resolve-real-path';
import type { Volume } from '../files/volume';
import type { ParsedRequest } from '../http/request-parser';
import { getByteLength } from '../encoding/base64';
import type { ResponseWriter } from './response-writer';

/** A whole file stays base64, while a range is transcoded on the JavaScript thread. */
const MAX_WHOLE_READ_BYTES = 8 * 1024 * 1024;
const RANGE_CHUNK_BYTES = 192 * 1024;
const MODIFYING_METHODS = ['DELETE', 'PATCH', 'PUT'];

export async function sendStaticFile(
  volume: Volume,
  { path, status: { size } }: ResolvedPath,
  request: ParsedRequest,
  response: ResponseWriter,
): Promise<void> {
  if (MODIFYING_METHODS.includes(request.method)) {
    return response.sendErrorPage(405, 'A static file cannot be changed.', ['Allow: GET, HEAD, POST']);
  }
  const ranges = parseRange(size, request.headers.get('range') ?? '', { combine: true });
  if (ranges === -1)
    return response.sendErrorPage(416, 'The file is shorter than that.', [`Content-Range: bytes */${size}`]);
  const range =
    Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;

  const writeHead = (length: number): Promise<void> =>
    response.writeHead({
      statusCode: range ? 206 : 200,
      headerLines: [
        `Content-Type: ${getContentType(path)}`,
        `Content-Length: ${length}`,
        'Accept-Ranges: bytes',
        'Cache-Control: no-store',
        ...(range ? [`Content-Range: bytes ${range.start}-${range.end}/${size}`] : []),
      ],
    });
  if (!range && size <= MAX_WHOLE_READ_BYTES) {
    const data = await volume.readFile(path, Infinity);
    await writeHead(getByteLength(data));
    return response.writeBody(data);
  }

  const end = range ? range.end + 1 : size;
  await writeHead(end - (range?.start ?? 0));
  for (let offset = range?.start ?? 0; offset < end; offset += RANGE_CHUNK_BYTES) {
    if (response.omitsBody || !response.isClientConnected) return;
    await response.writeBody(await volume.readRange(path, offset, Math.min(RANGE_CHUNK_BYTES, end - offset)));
  }
}

function getContentType(path: string): string {
  const mediaType = mime.getType(path) ?? 'application/octet-stream';
  return mediaType.startsWith('text/') ? `${mediaType}; charset=UTF-8` : mediaType;
}
