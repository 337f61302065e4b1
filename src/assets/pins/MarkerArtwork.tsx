import {Text, View} from 'react-native';
import {match} from 'ts-pattern';

import {PinArtwork, type PinName} from './PinArtwork';

export type MarkerAppearance =
  | {kind: 'pin'; name: PinName}
  | {kind: 'cluster'; count: number}
  | {kind: 'userLocation'}
  | {kind: 'trackStart'}
  | {kind: 'trackFinish'}
  /** A pill of text, drawn above its coordinates so that it clears a pin there. */
  | {kind: 'label'; text: string; tone: 'neutral' | 'warning'};

export interface MarkerLayout {
  width: number;
  height: number;
  /** The point that lies on the coordinates, as fractions of the size. */
  anchor: {x: number; y: number};
  zIndex: number;
}

const CENTER = {x: 0.5, y: 0.5};
const BOTTOM_CENTER = {x: 0.5, y: 1};
const MAX_EXACT_CLUSTER_COUNT = 99;

export function getMarkerLayout(appearance: MarkerAppearance): MarkerLayout {
  return match(appearance)
    .with({kind: 'pin', name: 'selected'}, {name: 'selected_portable'}, () => ({
      width: 48,
      height: 58,
      anchor: BOTTOM_CENTER,
      zIndex: 4,
    }))
    .with({kind: 'pin'}, {kind: 'cluster'}, () => ({
      width: 48,
      height: 48,
      anchor: CENTER,
      zIndex: 2,
    }))
    .with({kind: 'label'}, () => ({
      width: 128,
      height: 50,
      anchor: BOTTOM_CENTER,
      zIndex: 5,
    }))
    .otherwise(() => ({width: 24, height: 24, anchor: CENTER, zIndex: 3}));
}

function formatClusterCount(count: number): string {
  return count > MAX_EXACT_CLUSTER_COUNT
    ? `${MAX_EXACT_CLUSTER_COUNT}+`
    : String(count);
}

function MarkerShape({appearance}: {appearance: MarkerAppearance}) {
  return match(appearance)
    .with({kind: 'pin'}, ({name}) => <PinArtwork name={name} />)
    .with({kind: 'cluster'}, ({count}) => (
      <View className="h-8 w-11 items-center justify-center rounded-full border-2 border-on-pin bg-text-primary">
        <Text
          allowFontScaling={false}
          className="font-bold text-label text-background">
          {formatClusterCount(count)}
        </Text>
      </View>
    ))
    .with({kind: 'userLocation'}, () => (
      <View className="h-5 w-5 rounded-full border-[3px] border-on-pin bg-primary" />
    ))
    .with({kind: 'trackStart'}, () => (
      <View className="h-5 w-5 rounded-full border-4 border-primary bg-on-pin" />
    ))
    .with({kind: 'trackFinish'}, () => (
      <View className="h-6 w-6 items-center justify-center rounded-full border-2 border-on-pin bg-text-primary">
        <View className="h-2 w-2 bg-background" />
      </View>
    ))
    .with({kind: 'label'}, ({text, tone}) => (
      <View
        className={`mb-auto rounded-full px-2.5 py-1 ${tone === 'warning' ? 'bg-warning' : 'bg-text-primary'}`}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          className="font-semibold text-meta text-background">
          {text}
        </Text>
      </View>
    ))
    .exhaustive();
}

/** A marker at the fixed size that `getMarkerLayout` reports. */
export function MarkerArtwork({appearance}: {appearance: MarkerAppearance}) {
  const {width, height} = getMarkerLayout(appearance);
  return (
    <View className="items-center justify-center" style={{width, height}}>
      <MarkerShape appearance={appearance} />
    </View>
  );
}
