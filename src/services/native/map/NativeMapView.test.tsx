import {existsSync} from 'node:fs';

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform} from 'react-native';
import {Marker, moveNativeCamera} from 'react-native-maps';

import pinColors from '@/assets/pins/pinColors.json';

import {NativeMapView} from './NativeMapView';

jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: {get: key => ({tileDirectoryUrl: 'file:///app/tiles/'})[key]},
}));
jest.mock('react-native-maps', () => {
  const moveNativeCamera = jest.fn();
  class MapView extends require('react').Component {
    animateToRegion = moveNativeCamera;
    animateCamera = moveNativeCamera;
    setCamera = moveNativeCamera;
    render = () => this.props.children;
  }
  return {
    __esModule: true,
    default: MapView,
    moveNativeCamera,
    Marker: jest.fn(({children}) => children),
    UrlTile: 'Tile',
    LocalTile: 'Tile',
  };
});

const CAMERA = {center: {lat: 60.17, lng: 24.94}, zoom: 15};

function buildPin(name) {
  return {
    id: name,
    ...CAMERA.center,
    appearance: {kind: 'pin', name},
    accessibilityLabel: name,
  };
}

function createMap(props) {
  return (
    <NativeMapView
      initialCamera={CAMERA}
      colorScheme="light"
      isInteractive
      markers={[]}
      {...props}
    />
  );
}

function renderMap(props) {
  render(createMap(props));
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 700}},
  });
  return screen.UNSAFE_getByProps({rotateEnabled: false}).props;
}

function listTileProps() {
  return screen.UNSAFE_getAllByType('Tile').map(tile => tile.props);
}

beforeEach(() => jest.clearAllMocks());

test.each(['light', 'dark'])('stacks the bundled %s tiles', colorScheme => {
  const root = Platform.select({ios: 'file:///app/tiles', android: 'tiles'});

  renderMap({colorScheme});

  expect(
    listTileProps().map(tile => tile.urlTemplate ?? tile.pathTemplate),
  ).toEqual([
    `${root}/${colorScheme}/background.png`,
    `${root}/${colorScheme}/world/{z}/{x}/{y}.png`,
    `${root}/${colorScheme}/region/{z}/{x}/{y}.png`,
  ]);
});

test('requests no base map from Apple or Google', () => {
  const map = renderMap();

  expect({...map, ...listTileProps()[0]}).toMatchObject(
    Platform.select({
      ios: {shouldReplaceMapContent: true},
      android: {mapType: 'none'},
    }),
  );
});

test('renders only the marker that changed', () => {
  const unchanged = buildPin('permanent');
  renderMap({markers: [unchanged], onMarkerPress: () => {}});
  Marker.mockClear();

  screen.rerender(
    createMap({
      markers: [unchanged, buildPin('gone')],
      onMarkerPress: () => {},
    }),
  );

  expect(Marker.mock.calls.map(([props]) => props.identifier)).toEqual([
    'gone',
  ]);
});

test('anchors the selected pin at its tip', () => {
  renderMap({markers: [buildPin('selected')]});

  expect(Marker.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: {centerOffset: {x: 0, y: -29}},
      android: {anchor: {x: 0.5, y: 1}},
    }),
  );
});

test.each(Object.keys(pinColors))('has artwork for the %s pin', name => {
  renderMap({markers: [buildPin(name)], colorScheme: 'dark'});

  const hasArtwork = Platform.select({
    ios: () => screen.queryByTestId(`ic_pin_${name}`) !== null,
    android: () =>
      existsSync(
        `android/app/src/main/res/drawable-xxxhdpi/${Marker.mock.lastCall[0].image.uri}.png`,
      ),
  });
  expect(hasArtwork()).toBe(true);
});

test("draws a cluster's count", () => {
  const appearance = {kind: 'cluster', count: 12};

  renderMap({markers: [{...buildPin('cluster'), appearance}]});

  expect(screen.getByText('12')).toBeOnTheScreen();
});

test('reports the id of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  const map = renderMap({onMarkerPress});

  map.onMarkerPress({nativeEvent: {id: 'a'}});

  expect(onMarkerPress).toHaveBeenCalledWith('a');
});

test('reports the coordinates of a press on the map', () => {
  const onPress = jest.fn();
  const map = renderMap({onPress});

  map.onPress({nativeEvent: {coordinate: {latitude: 1, longitude: 2}}});

  expect(onPress).toHaveBeenCalledWith({lat: 1, lng: 2});
});

test("does not report a marker's press as a press on the map", () => {
  const onPress = jest.fn();
  const map = renderMap({onPress});

  map.onPress({nativeEvent: {action: 'marker-press'}});

  expect(onPress).not.toHaveBeenCalled();
});

test('defers a camera move until the map is ready', () => {
  const ref = createRef();
  const map = renderMap({ref});
  ref.current.moveCamera(CAMERA, {isAnimated: true});
  expect(moveNativeCamera).not.toHaveBeenCalled();

  act(() => map.onMapReady());

  expect(moveNativeCamera).toHaveBeenCalledTimes(1);
});

test('repeats a camera move when the native map is recreated', () => {
  const ref = createRef();
  const map = renderMap({ref});
  map.onMapReady();
  ref.current.moveCamera(CAMERA, {isAnimated: false});
  const [expectedArguments] = moveNativeCamera.mock.calls;

  map.onMapReady();

  expect(moveNativeCamera).toHaveBeenNthCalledWith(2, ...expectedArguments);
});

test('keeps a later pan when the native map is recreated', () => {
  const ref = createRef();
  const map = renderMap({ref});
  map.onMapReady();
  ref.current.moveCamera(CAMERA, {isAnimated: false});
  map.onRegionChangeComplete({
    latitude: 10,
    longitude: 20,
    latitudeDelta: 0.02,
    longitudeDelta: 0.01,
  });

  map.onMapReady();

  const [target] = moveNativeCamera.mock.lastCall;
  expect((target.center ?? target).longitude).toBeCloseTo(20);
});

test('lifts the vendor’s logo without moving the centre of the map', () => {
  expect(renderMap({logoBottom: 130})).toMatchObject(
    Platform.select({
      ios: {appleLogoInsets: {bottom: 130}, legalLabelInsets: {bottom: 130}},
      android: {mapPadding: {top: 130, bottom: 130}},
    }),
  );
});
