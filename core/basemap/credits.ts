export interface MapCredit {
  name: string;
  /** What the map takes from this source. */
  content: string;
  license: string;
  url: string;
  /** Text that the licence requires the app to show. */
  notice?: string;
}

const MIT_TERMS =
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and ' +
  'associated documentation files (the "Software"), to deal in the Software without restriction, including ' +
  'without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell ' +
  'copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the ' +
  'following conditions:\n\n' +
  'The above copyright notice and this permission notice shall be included in all copies or substantial ' +
  'portions of the Software.\n\n' +
  'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT ' +
  'LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO ' +
  'EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER ' +
  'IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR ' +
  'THE USE OR OTHER DEALINGS IN THE SOFTWARE.';

/** Shown on the map until the server has named its sources. */
export const ONLINE_CREDIT_LINES = {
  imagery: 'USDA, USGS The National Map, NASA GIBS',
  roads: 'US Census Bureau',
};

export const BASEMAP_CREDITS: MapCredit[] = [
  {
    name: '© OpenStreetMap contributors',
    content: 'Coasts and lakes',
    license: 'Open Database License 1.0',
    url: 'https://www.openstreetmap.org/copyright',
    notice: 'The map’s land layer is derived from OpenStreetMap and is available under the same license.',
  },
  {
    name: 'Natural Earth',
    content: 'Roads, borders, rivers and urban areas',
    license: 'Public domain',
    url: 'https://www.naturalearthdata.com',
  },
  {
    name: 'GeoNames',
    content: 'A selection of town names and populations',
    license: 'CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    name: 'Matplotlib Basemap',
    content: 'US county and state lines',
    license: 'MIT License',
    url: 'https://github.com/matplotlib/basemap',
    notice: `Copyright (c) 2011 Jeffrey Whitaker\n\n${MIT_TERMS}`,
  },
  {
    name: 'USDA and USGS The National Map',
    content: 'Satellite base map: detailed US imagery',
    license: 'Public domain, except some Alaska imagery',
    url: 'https://www.usgs.gov/programs/national-geospatial-program/national-map',
  },
  {
    name: 'NASA Global Imagery Browse Services',
    content: 'Satellite base map: Blue Marble',
    license: 'NASA open data',
    url: 'https://earthdata.nasa.gov/gibs',
  },
  {
    name: 'US Census Bureau TIGER/Line',
    content: 'Transportation base map: roads and route numbers',
    license: 'Public domain',
    url: 'https://www.census.gov/geographies/mapping-files/time-series/geo/tiger-line-file.html',
  },
];
