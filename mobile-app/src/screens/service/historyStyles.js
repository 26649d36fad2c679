import { SYSTEM_FONTS } from '@pahiya/core/fonts';
import { PALETTES } from '../../theme/colors';

const { text, quiet, hairline, action } = PALETTES.light;

// Printers drop backgrounds, so the page is set in type and rules alone.
export const HISTORY_STYLES = `
@page {
  size: A4;
  margin: 14mm 14mm 17mm;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${quiet}; }
}
* { box-sizing: border-box; margin: 0; }
body { font: 10pt/1.45 Inter, Roboto, -apple-system, "Segoe UI", Arial, ${SYSTEM_FONTS}; color: ${text}; overflow-wrap: anywhere; }
header { display: flex; align-items: flex-end; justify-content: space-between; gap: 16pt; padding-bottom: 12pt; border-bottom: 3pt solid ${action}; }
h1 { font-size: 22pt; line-height: 1.25; }
h2 { margin: 18pt 0 2pt; font-size: 13pt; break-after: avoid; }
th, dt, .label { font-size: 8pt; font-weight: 600; text-transform: uppercase; color: ${quiet}; }
.plate { padding: 2pt 8pt; border: 1.5pt solid; border-radius: 5pt; font-size: 13pt; font-weight: 700; white-space: nowrap; }
dl { display: flex; gap: 12pt; padding: 12pt 0; border-bottom: 0.75pt solid ${hairline}; }
dl div { flex: auto; }
dd { font-size: 14pt; font-weight: 700; }
table { width: 100%; border-collapse: collapse; }
tr, footer { break-inside: avoid; }
th, td { padding: 6pt 12pt 6pt 0; text-align: left; vertical-align: top; border-bottom: 0.75pt solid ${hairline}; }
th { border-bottom-color: ${text}; }
th:last-child, td:last-child { padding-right: 0; }
.date, .odometer, .cost { width: 1%; white-space: nowrap; font-variant-numeric: tabular-nums; }
.odometer, .cost, .when { text-align: right; }
.workshop { width: 23%; }
.notes { white-space: pre-line; }
.notes, .quiet, footer { color: ${quiet}; }
.lists { display: flex; gap: 24pt; }
.lists section { flex: 1; }
footer { margin-top: 14pt; font-size: 8pt; }
`;
