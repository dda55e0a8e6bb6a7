import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Calls `onLeave` when the component unmounts or its screen, if it has one, loses focus. */
export function useScreenLeave(onLeave: () => void): void {
  const navigation = useContext(NavigationContext);
  const handleLeave = useEffectEvent(onLeave);

  useEffect(() => navigation?.addListener('blur', () => handleLeave()), [navigation]);
  useEffect(() => () => handleLeave(), []);
}
