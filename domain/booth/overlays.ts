import type {Overlay} from '../catalogue/types';

export type OverlayStatus = 'live' | 'inactive' | 'scheduled' | 'ended';

/** Both ends of the date range are inclusive. */
export const getOverlayStatus = (
  {active, validFrom, validTo}: Overlay,
  tonight: string,
): OverlayStatus => {
  if (!active) {
    return 'inactive';
  }
  if (validTo !== null && validTo < tonight) {
    return 'ended';
  }
  return validFrom !== null && validFrom > tonight ? 'scheduled' : 'live';
};
