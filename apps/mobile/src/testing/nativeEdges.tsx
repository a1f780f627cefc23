// Only what needs a device is replaced.
process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';

jest.mock('@rnmapbox/maps', () => {
  const { createElement } = require('react');
  const { View } = require('react-native');
  const view = (testID: string) => (props: object) => createElement(View, { testID, ...props });
  const names = [
    'MapView',
    'Camera',
    'VectorSource',
    'ShapeSource',
    'LineLayer',
    'SymbolLayer',
    'PointAnnotation',
  ];
  const views = Object.fromEntries(names.map((name) => [name, view(name)]));
  return {
    __esModule: true,
    default: {
      ...views,
      StyleURL: {},
      setAccessToken: async () => null,
      setTelemetryEnabled: () => undefined,
    },
  };
});

// The SQLite adapter's Node driver keeps its file in the working folder, unless it is told to use memory.
jest.mock('../storage/schema', () => {
  const actual = jest.requireActual('../storage/schema');
  return { ...actual, DATABASE: { ...actual.DATABASE, dbName: 'file:test?mode=memory&cache=shared' } };
});
