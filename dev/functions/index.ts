// The functions' entry point in the emulator.
import './disableMetadataServer';
import {createFunctions} from '../../functions/src/createFunctions';
import type {StackSettings} from '../stackSettings';
import {createBaselineFunctions} from './baselines';
import {createLocalServices} from './localServices';

/** Defined by the build. */
declare const STACK_SETTINGS: StackSettings;

module.exports = {
  ...createFunctions(createLocalServices(STACK_SETTINGS)),
  ...createBaselineFunctions(),
};
