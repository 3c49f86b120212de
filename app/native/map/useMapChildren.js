import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { AppState, Platform } from 'react-native';
import { shallow } from 'zustand/shallow';

/**
 * Works around two defects of react-native-maps 1.27 on Android, each of which leaves removed shapes and
 * markers on the map. A child that is inserted before the end overwrites the library's reference to another,
 * so `children` has the keyed `elements` in the order of their first appearance. The library also loses
 * track of children that change while the map is hidden, so `mapKey` then changes, for a new map.
 */
export const useMapChildren = (elements) => {
  const isFocused = useIsFocused();
  const elementsByKey = new Map(elements.map((element) => [element.key, element]));
  const [mounted, setMounted] = useState({ keys: [...elementsByKey.keys()], mapKey: 0 });

  const remainingKeys = mounted.keys.filter((key) => elementsByKey.has(key));
  const keys = [...new Set([...remainingKeys, ...elementsByKey.keys()])];
  if (!shallow(keys, mounted.keys)) {
    const needsNewMap = Platform.OS === 'android' && (!isFocused || AppState.currentState === 'background');
    setMounted({ keys, mapKey: mounted.mapKey + (needsNewMap ? 1 : 0) });
  }

  return { children: keys.map((key) => elementsByKey.get(key)), mapKey: mounted.mapKey };
};
