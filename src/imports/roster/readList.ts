import Papa from 'papaparse';

import {DELIMITERS, hasContent, normalizeCell, parseJersey} from './cells';
import {isHeading} from './header';
import {parsePositions} from './positions';
import type {RosterRow} from './types';

/** Initials such as "S." and the surname "Oh", which are also position abbreviations. */
const NAME_LIKE_POSITION_PATTERN = /^([A-Z]\.|Oh),?$/;
/** Numbers, dates, heights, e-mail addresses, remarks in parentheses and bare punctuation. */
const NON_NAME_PATTERN = /[\d@]|^\(|^[-–—•*·:,/#]+$/;
/** "No." before a number. */
const NUMBER_PREFIX_PATTERN = /\bno\. ?(?=\d)/i;
/** A leading number that punctuation joins to the name, as in "12-Ana". */
const JOINED_NUMBER_PATTERN = /^(#?\d+)[-–.:)](?=[^\d\s])/;

function isPositionText(text: string): boolean {
  const {positions, unknownPositions} = parsePositions(text);
  return (
    positions.length > 0 &&
    unknownPositions.length === 0 &&
    !NAME_LIKE_POSITION_PATTERN.test(text)
  );
}

function isNameWord(word: string | undefined): boolean {
  return (
    word !== undefined &&
    !NON_NAME_PATTERN.test(word) &&
    parseJersey(word) === null &&
    !isPositionText(word)
  );
}

function splitCell(cell: string): string[] {
  if (isPositionText(cell)) {
    return [cell];
  }
  return cell
    .replace(NUMBER_PREFIX_PATTERN, '#')
    .replace(JOINED_NUMBER_PATTERN, '$1 ')
    .split(' ');
}

/** The words of each cell. A comma separates cells only where it isolates a number, unlike in "3 Brandt, Maya". */
function splitLine(line: string): string[][] {
  const delimiter =
    DELIMITERS.find(candidate => line.includes(candidate)) ?? ',';
  const [cells = []] = Papa.parse<string[]>(line, {
    delimiter,
    transform: normalizeCell,
  }).data;
  const isDelimited =
    delimiter !== ',' || cells.some(cell => parseJersey(cell) !== null);
  return (isDelimited ? cells : [normalizeCell(line)])
    .filter(cell => cell !== '')
    .map(splitCell);
}

/** Splits a cell into its first run of name words and the other words. */
function extractName(words: readonly string[]): {
  nameWords: string[];
  otherWords: string[];
} {
  const startIndex = words.findIndex(isNameWord);
  if (startIndex < 0) {
    return {nameWords: [], otherWords: [...words]};
  }
  // In "Emma S" and "Emma S Reed" the letter is an initial, not a position.
  const hasInitial = /^[A-Z]$/.test(words[startIndex + 1] ?? '');
  let endIndex = startIndex + (hasInitial ? 2 : 1);
  while (isNameWord(words[endIndex])) {
    endIndex += 1;
  }
  return {
    nameWords: words.slice(startIndex, endIndex),
    otherWords: [...words.slice(0, startIndex), ...words.slice(endIndex)],
  };
}

/** The first cell with a name. A one-word name continues into the next cell, as in "3,Maya,Brandt". */
function joinName(nameWordsByCell: readonly string[][]): string {
  const cellIndex = nameWordsByCell.findIndex(words => words.length > 0);
  const firstWords = nameWordsByCell[cellIndex] ?? [];
  const nextWords =
    firstWords.length === 1 ? (nameWordsByCell[cellIndex + 1] ?? []) : [];
  return [...firstWords, ...nextWords].join(' ').replace(/[,:]$/, '');
}

/** A number marked with "#" takes precedence over the others, such as a grade. */
function listJerseyCandidates(words: readonly string[]): string[] {
  const numbers = words.filter(word => parseJersey(word) !== null);
  const markedNumbers = numbers.filter(word => word.includes('#'));
  return (markedNumbers.length > 0 ? markedNumbers : numbers).flatMap(
    word => parseJersey(word) ?? [],
  );
}

/** Null for a line that holds only headings. */
function readLine(line: string, rowNumber: number): RosterRow | null {
  const wordsByCell = splitLine(line);
  if (wordsByCell.flat().every(isHeading)) {
    return null;
  }
  const cells = wordsByCell.map(extractName);
  const otherWords = cells.flatMap(cell => cell.otherWords);
  const jerseys = listJerseyCandidates(otherWords);
  return {
    rowNumber,
    jersey: jerseys[0] ?? '',
    name: joinName(cells.map(cell => cell.nameWords)),
    ...parsePositions(otherWords.filter(isPositionText).join(' ')),
    ambiguity: jerseys.length > 1 ? 'severalNumbers' : null,
  };
}

/** Reads text without a header, one player a line: "12 Ana Ortiz OH" or "Ana Ortiz, #12". */
export function readList(lines: readonly string[]): RosterRow[] {
  return lines.flatMap((line, lineIndex) =>
    hasContent(line) ? (readLine(line, lineIndex + 1) ?? []) : [],
  );
}
