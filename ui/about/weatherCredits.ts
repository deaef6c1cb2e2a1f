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
    content: 'Soundings, watch texts',
    license: 'Public domain',
    url: 'https://mesonet.agron.iastate.edu',
  },
  { name: 'ECMWF', content: 'IFS forecasts', license: 'CC BY 4.0', url: 'https://www.ecmwf.int' },
  {
    name: 'Finnish Meteorological Institute',
    content: 'Lightning',
    license: 'CC BY 4.0',
    url: 'https://en.ilmatieteenlaitos.fi',
  },
  {
    name: 'Danish Meteorological Institute',
    content: 'Lightning',
    license: 'CC BY 4.0',
    url: 'https://www.dmi.dk',
  },
];
