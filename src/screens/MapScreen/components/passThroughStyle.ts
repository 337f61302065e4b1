import {StyleSheet} from 'react-native';

/** For a container over the map: only its children take touches. */
export const {passThroughStyle} = StyleSheet.create({
  passThroughStyle: {pointerEvents: 'box-none'},
});
