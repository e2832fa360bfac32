import {foldText} from '../text';
import {isSupportedTimeZone} from '../time/zone';

const IANA_AREAS = [
  'America',
  'Europe',
  'Asia',
  'Australia',
  'Africa',
  'Pacific',
  'Atlantic',
  'Indian',
];

/**
 * Turns "new york" or "america/new_york" into "America/New_York". The case
 * matters because iOS looks zone names up case-sensitively.
 */
export const resolveTimeZoneName = (text: string): string => {
  const name = foldText(text)
    .replace(/ ?\/ ?/g, '/')
    .replace(/ /g, '_')
    .replace(/(^|[/_-])(?!(?:of|es|au)[_-])[a-z]/g, start =>
      start.toUpperCase(),
    )
    .replace(/\b(Utc|Gmt|Us)\b/, abbreviation => abbreviation.toUpperCase());
  const candidates = IANA_AREAS.map(area => `${area}/${name}`);
  return name.includes('/')
    ? name
    : candidates.find(isSupportedTimeZone) ?? name;
};
