import type {PlayerDetails} from 'operations/roster';

/** Invented players. The first six start, in serve order. */
export const SAMPLE_ROSTER: PlayerDetails[] = [
  {jersey: '5', name: 'Ines Lund', positions: ['S']},
  {jersey: '12', name: 'Ana Ortiz', positions: ['OH']},
  {jersey: '9', name: 'Jo Kim', positions: ['MB']},
  {jersey: '15', name: 'Bisi Adeyemi', positions: ['OPP']},
  {jersey: '7', name: 'Tess Novak', positions: ['OH']},
  {jersey: '21', name: 'Carla Reyes', positions: ['MB']},
  {jersey: '3', name: 'Maya Brandt', positions: ['L']},
  {jersey: '2', name: 'Priya Raman', positions: ['DS']},
  {jersey: '8', name: 'Nora Whitfield', positions: ['OH']},
  {jersey: '10', name: 'Lena Sato', positions: ['S']},
  {jersey: '14', name: 'Dara Quinn', positions: ['MB']},
  {jersey: '18', name: 'Elif Demir', positions: ['DS', 'L']},
];

export const SAMPLE_OPPONENTS = [
  'Eastside',
  'Harbor Prep',
  'Northgate',
  'Lakeview',
  'Cedar Ridge',
  'Westbrook',
  'Pine Hollow',
  'Riverton',
];
