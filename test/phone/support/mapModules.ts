// Stands in for MapLibre's native views and for the bottom sheet, whose gestures need a real screen.
jest.mock('@maplibre/maplibre-react-native', () => {
  const { createContext, createElement, use, useEffect, useImperativeHandle, useRef } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const { project, unproject, worldSize } = jest.requireActual('@garage/core/map/mercator');
  const [WIDTH, HEIGHT] = [390, 600];
  const MoveTo = createContext(null);

  function viewStateAt({ center, zoom, bounds }) {
    const [west, south, east, north] = bounds ?? [...center, ...center];
    const [first, last] = [project({ lat: north, lng: west }), project({ lat: south, lng: east })];
    const size = bounds ? Math.min(WIDTH / (last.x - first.x), HEIGHT / (last.y - first.y)) : worldSize(zoom);
    const at = (right, down) => {
      const { lat, lng } = unproject({
        x: (first.x + last.x) / 2 + right / size,
        y: (first.y + last.y) / 2 + down / size,
      });
      return [lng, lat];
    };
    return {
      center: at(0, 0),
      zoom: Math.log2(size / worldSize(0)),
      bounds: [...at(-WIDTH / 2, HEIGHT / 2), ...at(WIDTH / 2, -HEIGHT / 2)],
    };
  }

  function NativeMap({ ref, children, ...props }) {
    const viewState = useRef(null);
    useImperativeHandle(ref, () => ({ getViewState: async () => viewState.current }));
    useEffect(() => props.onDidFinishLoadingStyle(), [props.mapStyle]);
    const moveTo = async (stop) => {
      viewState.current = viewStateAt(stop);
      props.onRegionDidChange({ nativeEvent: viewState.current });
    };
    return createElement(View, props, createElement(MoveTo, { value: moveTo }, children));
  }

  function Camera({ ref, initialViewState }) {
    const moveTo = use(MoveTo);
    useImperativeHandle(ref, () => ({ setStop: moveTo }));
    useEffect(() => void moveTo(initialViewState), []);
    return null;
  }

  const Marker = ({ onPress, ...props }) =>
    createElement(View, {
      ...props,
      onPress: () => onPress({ nativeEvent: { lngLat: props.lngLat }, stopPropagation() {} }),
    });

  return { Map: NativeMap, Camera, Marker, GeoJSONSource: View, Layer: () => null };
});

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));
