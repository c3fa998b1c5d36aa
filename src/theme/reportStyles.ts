import { COLORS } from './colors';

const { text, secondary, border, input, tones } = COLORS.light;

/** Sized in viewport units, because iOS and Android print a CSS pixel at different scales. */
export const REPORT_CSS = `
  @page { size: A4; margin: 10mm; }
  body { margin: 0; color: ${text}; font: 1.55vw/1.3 Inter, -apple-system, Roboto, Arial, sans-serif;
    -webkit-print-color-adjust: exact; }
  section { padding: 2vw 2vw 0; }
  section + section { break-before: page; }
  header { display: flex; align-items: center; gap: 2vw; margin-bottom: 3vw; overflow-wrap: anywhere; }
  header div { flex: 1; }
  header svg { width: 7vw; height: 7vw; }
  header strong { padding: 0.7vw 1.6vw; border-radius: 2vw; background: ${input}; }
  h1 { margin: 0; font-size: 3vw; font-weight: 800; }
  p { margin: 0.4vw 0 0; color: ${secondary}; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tr { break-inside: avoid; }
  th, td { padding: 0.6vw 0.7vw; border-bottom: 1px solid ${border}; text-align: right; white-space: nowrap; }
  tr > :nth-child(2) { text-align: left; white-space: normal; overflow-wrap: anywhere; }
  tr > :first-child { width: 7vw; text-align: left; }
  thead th { background: ${input}; font-size: 1.35vw; }
  .unresolved td:last-child { background: ${tones.amber.background}; color: ${tones.amber.text}; font-weight: 700; }
  tfoot td { border-top: 2px solid ${text}; border-bottom: 0; font-weight: 700; }
  footer { display: flex; justify-content: space-between; gap: 4vw; margin-top: 2vw; color: ${secondary}; font-size: 1.3vw; }
  footer span:last-child { white-space: nowrap; }
`;
