export const DATA_SOURCES = {
  osm: {
    name: 'OpenStreetMap',
    credit: '© OpenStreetMap contributors (ODbL)',
    url: 'https://www.openstreetmap.org/copyright',
  },
  directory: {
    name: 'Refuge Restrooms',
    credit: 'Refuge Restrooms and its contributors',
    url: 'https://www.refugerestrooms.org',
  },
};
