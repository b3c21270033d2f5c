import {colors} from 'configuration/colors';
import {PRINT_COURT_PALETTE} from 'configuration/courtPalettes';

const {text, line, guide, surround} = PRINT_COURT_PALETTE;

/** The PDF renderer takes no font files, so the stack relies on system fonts and their fallbacks for other scripts. */
export const STYLESHEET = `
@page { margin: 12mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; background: ${colors.paper}; color: ${text}; font: 9pt/1.25 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
header { margin-bottom: 6pt; padding-bottom: 5pt; border-bottom: 2.5pt solid ${colors.accent}; }
h1 { margin: 0; font-size: 18pt; line-height: 1.15; overflow-wrap: break-word; }
h2 { margin: 14pt 0 0; padding-bottom: 2pt; border-bottom: 1.5pt solid ${colors.accent}; font-size: 13pt; }
h3 { margin: 8pt 0 3pt; font-size: 10pt; page-break-after: avoid; }
p { margin: 2pt 0 0; }
.result { font-size: 12pt; font-weight: bold; }
.note { margin-top: 4pt; color: ${line}; font-size: 7.5pt; }
.first-page { page-break-after: always; }
.block, tr { page-break-inside: avoid; break-inside: avoid; }
.columns { display: table; width: 100%; table-layout: fixed; }
.columns > div { display: table-cell; vertical-align: top; padding-right: 6pt; }
.columns > div + div { padding: 0 0 0 6pt; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: 2.5pt 2pt; text-align: right; white-space: nowrap; }
th:first-child { text-align: left; }
th:first-child div { max-width: 105pt; overflow: hidden; text-overflow: ellipsis; }
thead tr { border-bottom: 1.5pt solid ${text}; }
thead th { font-size: 7.5pt; white-space: normal; vertical-align: bottom; }
tbody th { font-weight: normal; }
tbody tr { border-bottom: 0.5pt solid ${guide}; }
tbody tr:nth-child(even) { background: ${surround}; }
tr.total { border-top: 1.5pt solid ${text}; }
.total th, .total td { font-weight: bold; }
td.detail { color: ${line}; font-size: 7pt; font-weight: normal; text-align: left; }
.first-page > table td { min-width: 17pt; padding-top: 3.5pt; padding-bottom: 3.5pt; }
.dense h1 { font-size: 13pt; }
.dense table th, .dense table td { padding: 0.5pt 2pt; font-size: 8pt; }
.court svg { display: block; width: 100%; max-width: 186pt; height: 175pt; }
.legend svg { width: 8pt; height: 8pt; vertical-align: -1pt; }
.legend span { margin-right: 8pt; white-space: nowrap; }
`;
