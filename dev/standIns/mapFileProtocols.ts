import {addProtocol} from 'maplibre-gl';
import {PMTiles, Protocol} from 'pmtiles';

import type {FileSystem} from '@/types/services';

const ARCHIVE_URL_PATTERN = /^pmtiles:\/\/(.+\.pmtiles).*$/;

/** Lets MapLibre GL JS read pack files from `fileSystem`, as MapLibre Native reads file URLs. */
export function addMapFileProtocols(fileSystem: FileSystem): void {
  const rootUrl = fileSystem.getUrl('');
  const pmtilesProtocol = new Protocol();

  async function readBuffer(
    url: string,
    offset = 0,
    length = Number.MAX_SAFE_INTEGER,
  ) {
    const bytes = await fileSystem.readBytes(
      url.slice(rootUrl.length),
      offset,
      length,
    );
    return bytes.slice().buffer;
  }

  addProtocol(
    new URL(rootUrl).protocol.replace(':', ''),
    async ({url, type}) => {
      const buffer = await readBuffer(url);
      return {
        data: type === 'json' ? await new Response(buffer).json() : buffer,
      };
    },
  );

  addProtocol('pmtiles', (request, abortController) => {
    const url = request.url.replace(ARCHIVE_URL_PATTERN, '$1');
    if (!pmtilesProtocol.get(url)) {
      pmtilesProtocol.add(
        new PMTiles({
          getKey: () => url,
          getBytes: async (offset, length) => ({
            data: await readBuffer(url, offset, length),
          }),
        }),
      );
    }
    return pmtilesProtocol.tile(request, abortController);
  });
}
