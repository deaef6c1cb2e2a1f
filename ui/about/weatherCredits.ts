export interface Credit {
  name: string;
  content: string;
  license: string;
  url: string;
  notice?: string;
}

export const WEATHER_CREDITS: readonly Credit[] = [
  {
    name: 'NOAA National Weather Service',
    content: 'Radar, warnings, models, analyses, observations',
    license: 'Public domain',
    url: 'https://www.weather.gov',
  },
  {
    name: 'NOAA Open Data',
    content: 'GOES imagery and lightning, MRMS, ProbSevere',
    license: 'Public domain',
    url: 'https://www.noaa.gov/nodd',
  },
  {
    name: 'Iowa Environmental Mesonet',
    content: 'Radar, soundings, bulletins, storm reports, past warnings',
    license: 'Public domain',
    url: 'https://mesonet.agron.iastate.edu',
  },
  { name: 'ECMWF', content: 'IFS forecasts', license: 'CC BY 4.0', url: 'https://www.ecmwf.int' },
  {
    name: 'Finnish Meteorological Institute',
    content: 'Radar, lightning',
    license: 'CC BY 4.0',
    url: 'https://en.ilmatieteenlaitos.fi',
  },
  {
    name: 'Danish Meteorological Institute',
    content: 'Radar, lightning',
    license: 'CC BY 4.0',
    url: 'https://www.dmi.dk',
  },
  {
    name: 'Deutscher Wetterdienst',
    content: 'Radar',
    license: 'CC BY 4.0',
    url: 'https://www.dwd.de',
    notice: 'Source: Deutscher Wetterdienst',
  },
  {
    name: 'Environment and Climate Change Canada',
    content: 'Warnings, watches, statements; radar where licensed',
    license: 'Data Server End-use Licence',
    url: 'https://weather.gc.ca',
    notice: 'Data Source: Environment and Climate Change Canada',
  },
  {
    name: 'Bureau of Meteorology',
    content: 'Australian warnings, where licensed',
    license: '© Commonwealth of Australia',
    url: 'https://www.bom.gov.au',
  },
];
