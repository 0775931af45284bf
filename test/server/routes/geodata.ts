import type {Basemap, ReverseResult, SearchResult} from '@/api/types';

import {respond, type Routes} from '../http';

const SEARCH_RESULTS: SearchResult[] = [
  {
    id: 'street-1',
    kind: 'street',
    name: 'Mikonkatu',
    category: '',
    context: '00100 Helsinki',
    lat: 60.1716,
    lon: 24.9456,
  },
  {
    id: 'street-2',
    kind: 'street',
    name: 'Mannerheimintie',
    category: '',
    context: '00100 Helsinki',
    lat: 60.1702,
    lon: 24.9385,
  },
  {
    id: 'address-1',
    kind: 'address',
    name: 'Mikonkatu 8',
    category: '',
    context: '00100 Helsinki',
    lat: 60.1704,
    lon: 24.9459,
  },
  {
    id: 'place-1',
    kind: 'place',
    name: 'Ateneum',
    category: 'museum',
    context: 'Kaivokatu 2, 00100 Helsinki',
    lat: 60.1701,
    lon: 24.9441,
  },
  {
    id: 'postcode-1',
    kind: 'postcode',
    name: '00100',
    category: '',
    context: 'Helsinki',
    lat: 60.1712,
    lon: 24.9399,
  },
];

export const geodataRoutes: Routes = {
  'GET /basemap': () =>
    respond<Basemap>({
      tileUrl: '/api/tiles/{z}/{x}/{y}',
      minZoom: 0,
      maxZoom: 14,
      attribution: [
        {
          text: '© OpenStreetMap contributors',
          url: 'https://www.openstreetmap.org/copyright',
        },
      ],
      defaultView: {lat: 60.1738, lon: 24.9455, zoom: 15},
    }),

  'GET /search': ({query, requireUser}) => {
    requireUser();
    const text = query.q?.trim().toLowerCase() ?? '';
    return respond({
      results: SEARCH_RESULTS.filter(result =>
        result.name.toLowerCase().includes(text),
      ),
    });
  },

  'GET /reverse': ({requireUser}) => {
    requireUser();
    return respond<ReverseResult>({
      street: 'Mikonkatu',
      postcode: '00100',
      placeName: null,
    });
  },
};
