/*
 * Splits text pasted from Word, Excel or a PDF into list items. Where a prefix could be either a list
 * marker or part of the text, it is kept: a stray "1.1" is harmless, and a lost "1.5" is not.
 */

const LINE_BREAK = /[\r\n\v\f\u0085\u2028\u2029]+/;
const ZERO_WIDTH_CHARACTER = /[\u00ad\u200b\u2060\ufeff]/g;
const SPACE_CHARACTER = /\p{Zs}/gu;
// Excel quotes a cell that holds a line break, and doubles the quotes inside it.
const QUOTED_CELL = /(?<=^|[\t\n])"((?:[^"]|"")*)"(?=$|[\t\r\n])/g;

const UNIT_WORD =
  /^(%|°|(x|[kcmµ]?m|[km]?[glvw]|[km]?(pa|hz|n)|ghz|ma|kva|nm|t|h|hrs?|s|ft|lbs?|bar|psi|ppm|rpm|dba?|lux|(met(re|er)|lit(re|er)|ton(ne)?|hour|min(ute)?|sec(ond)?|day|time|turn|degree|volt|amp|ohm|inche?)s?|feet|percent)(?![\p{L}-]))/iu;

const UNAMBIGUOUS_MARKERS = [
  // Bullets, arrows, geometric shapes, ballot boxes, dingbats and the private-use glyphs of symbol fonts.
  /^[•‣⁃∙·⋅・→⇒\u25a0-\u25ff☐☑☒★☆♦\u2713\u2714\u2726-\u2727\u274f-\u2756\u2794-\u27be\u2b1b-\u2b2a\p{Co}]\ufe0f?/u,
  // A dash that touches a digit is a minus sign.
  /^[-*\u2010-\u2015](?=\s|\p{L}|$)/u,
  // Symbol-font bullets arrive as ordinary characters, followed by a tab.
  /^[oqvnl§Øü¨Þ>+](?= *\t)/,
  /^[o§Øü](?= +\p{Lu}\p{Ll})/u,
  /^step \d{1,3}(?: *[:)]|\.(?!\d)| [-–—](?= )|(?= *\t))/i,
  /^\(?(?:\d{1,3}[a-z]?|[a-z]|[ivx]{2,5})\)(?=\s|\p{L}|$)/iu,
  /^\d{1,3}(?:\.\d{1,3})*[a-z]?\.(?=\s|\p{L}|$)/u,
  /^\d{1,3}(?:\.\d{1,3})+\)/,
  /^\d{1,2}(?:\.\d{1,2}){2,}(?=\s|$)/,
  /^(?:[a-z]|[ivx]{2,5}|[IVX]{2,5})\.(?=\s|$)/,
];

const CAPITAL_MARKER = /^(?:[A-Z]|[IVX]+)\.(?=\s)/;
const LEADING_NUMBER = /^([1-9]\d{0,2})(?:\.(\d{1,2}))?(?=\s)/;

function areConsecutive(line, nextLine) {
  const [first, second] = [line, nextLine].map((text) => LEADING_NUMBER.exec(text ?? ''));
  return Boolean(first?.[2] && second?.[2]) && first[1] === second[1] && second[2] - first[2] === 1;
}

/** Tells "1.1 Isolate" and a numbered table row from "1.5 m clearance" and "2 spotters". */
function findNumberMarker(lines, index) {
  const line = lines[index];
  const [marker, , subNumber] = LEADING_NUMBER.exec(line) ?? [];
  if (!marker) return null;
  const remainder = line.slice(marker.length);
  if (UNIT_WORD.test(remainder.trimStart())) return null;
  if (/^ *\t/.test(remainder)) return marker;
  const isInSequence = areConsecutive(lines[index - 1], line) || areConsecutive(line, lines[index + 1]);
  return subNumber && (isInSequence || /^ +\p{Lu}\p{Ll}/u.test(remainder)) ? marker : null;
}

/** Tells "A. Isolate" in a lettered list from "E. coli test". */
function findCapitalMarker(lines, index) {
  const [marker] = CAPITAL_MARKER.exec(lines[index]) ?? [];
  if (!marker) return null;
  const hasListStart = lines.some((line) => /^[AI]\.\s/.test(line));
  return lines[index][marker.length] === '\t' || (lines.length > 1 && hasListStart) ? marker : null;
}

function findMarker(lines, index) {
  const pattern = UNAMBIGUOUS_MARKERS.find((candidate) => candidate.test(lines[index]));
  return pattern?.exec(lines[index])[0] ?? findNumberMarker(lines, index) ?? findCapitalMarker(lines, index);
}

/** Returns the non-empty lines of `text`, each without its bullet or number. */
export function splitPastedList(text) {
  const lines = text
    .replace(QUOTED_CELL, (cell, content) => (content.includes('\n') ? content.replaceAll('""', '"') : cell))
    .replace(ZERO_WIDTH_CHARACTER, '')
    .replace(SPACE_CHARACTER, ' ')
    .split(LINE_BREAK)
    .map((line) => line.trim())
    .filter(Boolean);
  return lines
    .map((line, index) => line.slice(findMarker(lines, index)?.length ?? 0))
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}
