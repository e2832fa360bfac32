import {createRange} from '../../domain/arrays';
import {splitTagList} from '../../domain/catalogue/tags';
import {formatDate, shiftDate} from '../../domain/time/dates';
import {getNightOf} from '../../domain/time/nights';
import {DEMO_ARTISTS} from './artists';
import {toSlug, type SeedContext} from './seedContext';

const PAST_NIGHT_COUNT = 21;
const NIGHT_COUNT = 70;
const SET_TIMES = ['20:00', '21:00', '22:15'];
const COVERS = ['$18 at the door', '$12', '$15', 'Free', '$20'];

/** Each bill features three consecutive artists. The first is tonight's. */
const BILLS = [
  [
    'Late Checkout',
    'Saffron Motel play their new record front to back, with a horn section and two old friends opening the night.',
  ],
  [
    'Blue Hour',
    'Candles on the tables and the piano in the middle of the floor. Come early for a seat.',
  ],
  ['Amps to Eleven', 'Guitars, and plenty of them. Free earplugs at the bar.'],
  ['Voltage', 'Live machines first, then records until close.'],
  [
    'Front Porch Session',
    'Songs and the stories behind them, with everyone on stage for the last number.',
  ],
  [
    'Horns Up',
    'We move the tables out for this one. Wear shoes you can dance in.',
  ],
  [
    'Midnight Soul Revue',
    'One backing band, a string of singers and no breaks.',
  ],
  ['Bars and Brass', 'Live-band hip-hop, closing with an open cypher.'],
] as const;

const createEventFields = (night: string, billNumber: number) => {
  const billIndex = ((billNumber % BILLS.length) + BILLS.length) % BILLS.length;
  const [billTitle, description] = BILLS[billIndex] ?? BILLS[0];
  const fullLineup = DEMO_ARTISTS.slice(billIndex * 3, billIndex * 3 + 3);
  // Later rounds of a bill are headline shows, rotating through its artists.
  const round = Math.abs(Math.floor(billNumber / BILLS.length));
  const headliner = fullLineup[round % 3] ?? fullLineup[0];
  const support = DEMO_ARTISTS.at(
    billIndex % 4 === 0 ? -1 : billIndex * 3 + ((round + 1) % 3),
  );
  const lineup =
    round === 0 || !headliner || !support ? fullLineup : [support, headliner];

  return {
    title: round === 0 ? billTitle : headliner?.[0],
    description:
      round === 0
        ? description
        : `A full headline set, with ${support?.[0]} opening.`,
    night,
    doors: '19:00',
    starts: '20:00',
    ends: '23:45',
    slots: lineup.map(([name], index) => ({
      artistId: toSlug(name),
      time: SET_TIMES[index],
    })),
    genres: splitTagList(lineup.at(-1)?.[1] ?? ''),
    coverText: COVERS[billIndex % COVERS.length],
    agePolicy: billIndex % 4 === 1 ? 'All ages' : '21+ with ID',
    ticketUrl: `https://tickets.example.com/${night}`,
    soldOut: billNumber === 2,
    status: billNumber === 4 ? 'cancelled' : 'scheduled',
  };
};

export const seedProgramme = async ({
  staff,
  timeZone,
  getClient,
}: SeedContext): Promise<void> => {
  const {createContent} = getClient();
  const tonight = getNightOf(Date.now(), timeZone);

  for (const [name, genres, albumTitles, bio] of DEMO_ARTISTS) {
    const albums = albumTitles.split('; ').map((title, index) => ({
      title,
      year: Number(tonight.slice(0, 4)) - 1 - 2 * index,
      storeUrl: `https://records.example.com/${toSlug(title)}`,
    }));
    await createContent(
      staff,
      'artists',
      {name, bio, genres: splitTagList(genres), albums},
      toSlug(name),
    );
  }

  const nights = createRange(NIGHT_COUNT)
    .map(index => shiftDate(tonight, index - PAST_NIGHT_COUNT))
    .filter(
      night =>
        night === tonight ||
        !['Monday', 'Tuesday'].includes(formatDate(night, 'weekday')),
    );
  for (const [index, night] of nights.entries()) {
    await createContent(
      staff,
      'events',
      createEventFields(night, index - nights.indexOf(tonight)),
      `show-${night}`,
    );
  }
};
