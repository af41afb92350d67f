export const CREDITS = [
  {
    title: '© OpenStreetMap contributors',
    detail: 'Streets, parks, trails and landmarks, under the Open Database Licence',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'GeoNames (geonames.org)',
    detail: 'Towns, under CC BY 4.0, modified',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    title: '© OpenMapTiles',
    detail: 'The layout of downloaded areas',
    url: 'https://openmaptiles.org/',
  },
  {
    title: 'OpenFreeMap',
    detail: 'Serves the areas that you download',
    url: 'https://openfreemap.org/',
  },
  {
    title: 'Inter and SN Pro',
    detail: 'Typefaces, under the SIL Open Font License',
    url: 'https://openfontlicense.org/',
  },
];
