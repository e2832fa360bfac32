import {useIsFocused} from '@react-navigation/native';
import {useStore} from 'zustand';
import {useRuntime} from '../context/RuntimeContext';

/** True while the screen is focused and the app is in the foreground. */
export const useIsScreenActive = (): boolean => {
  const isForeground = useStore(useRuntime().foreground);
  return useIsFocused() && isForeground;
};
