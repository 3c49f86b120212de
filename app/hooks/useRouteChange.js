import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/** Calls `onChange` when another screen replaces the one that was showing when the caller mounted. */
export const useRouteChange = (onChange) => {
  const rootNavigation = use(NavigationContainerRefContext);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const getRouteKey = () => rootNavigation.getCurrentRoute()?.key;
    const initialRouteKey = getRouteKey();
    return rootNavigation.addListener('state', () => getRouteKey() !== initialRouteKey && handleChange());
  }, [rootNavigation]);
};
