import type {FC} from 'react';
import {formatClockTime} from '../../../domain/time/clockTime';
import {NIGHT_START_TIME} from '../../../domain/time/nights';
import {SectionHeading} from '../../components/SectionHeading';
import {useVenue} from '../../hooks/useCatalogue';
import {useTonight} from '../../hooks/useVenueTime';
import {NightFigures, useStaffTotals} from './ledger/NightFigures';

export const TonightSoFar: FC = () => {
  const startTime = formatClockTime(NIGHT_START_TIME, useVenue().uses24Hours);
  return (
    <>
      <SectionHeading title="Tonight so far" detail={`Since ${startTime}`} />
      <NightFigures staffTotals={useStaffTotals(useTonight())} />
    </>
  );
};
