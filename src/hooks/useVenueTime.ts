import {useStore} from 'zustand';
import {useRuntime} from '../context/RuntimeContext';

/** Updates once a minute. */
export const useNow = (): number =>
  useStore(useRuntime().clock, time => time.now);

export const useTonight = (): string =>
  useStore(useRuntime().clock, time => time.tonight);
