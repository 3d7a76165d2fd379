import Mapbox from '@rnmapbox/maps';
import { render } from '@testing-library/react-native';
import { createMapboxView } from './map-view';

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
  StyleURL: {},
  MapView: jest.fn(() => null),
  Camera: () => null,
  ShapeSource: () => null,
  CircleLayer: () => null,
}));

async function renderMap() {
  const MapView = createMapboxView('token');
  const handlers = { onPress: jest.fn(), onLoadError: jest.fn() };
  await render(<MapView viewport={{ lat: 10, lng: 76, radiusM: 300 }} pins={[]} {...handlers} />);
  return { ...handlers, mapProps: Mapbox.MapView.mock.lastCall[0] };
}

describe('createMapboxView', () => {
  it('gives no map without a token', () => {
    expect(createMapboxView('')).toBeNull();
  });

  it("reads a tap in GeoJSON's longitude-first order", async () => {
    const { mapProps, onPress } = await renderMap();

    mapProps.onPress({ geometry: { coordinates: [76, 10] } });

    expect(onPress).toHaveBeenCalledWith({ lat: 10, lng: 76 });
  });

  it('reports a load error only until the map has loaded', async () => {
    const { mapProps, onLoadError } = await renderMap();

    mapProps.onMapLoadingError();
    mapProps.onDidFinishLoadingMap();
    mapProps.onMapLoadingError();

    expect(onLoadError).toHaveBeenCalledTimes(1);
  });
});
