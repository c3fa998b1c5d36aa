import { COLORS } from './colors';

const { text, secondary, border, input, tones } = COLORS.light;

/** Sized in viewport units, because iOS and Android print a CSS pixel at different scales. */
export const PRINTED_DOCUMENT_CSS = `
  @page { size: A4; margin: 12mm; }
  body { margin: 0; color: ${text}; font: 1.6vw/1.3 Inter, -apple-system, Roboto, Arial, sans-serif;
    overflow-wrap: break-word; -webkit-print-color-adjust: exact; }
  section + section { break-before: page; }
  header { display: flex; align-items: center; gap: 2vw; margin-bottom: 3vw; overflow-wrap: anywhere; }
  header div { flex: 1; }
  header svg { width: 7vw; height: 7vw; }
  header p { margin-top: 0.4vw; color: ${secondary}; }
  header strong { padding: 0.7vw 1.6vw; border-radius: 2vw; background: ${input}; }
  h1 { margin: 0; font-size: 3vw; font-weight: 800; letter-spacing: -0.02em; }
  h2 { margin: 3.4vw 0 1vw; font-size: 2.1vw; font-weight: 800; break-after: avoid; }
  p { margin: 0; white-space: pre-line; }
  table + p { margin-top: 1.4vw; }
  small { display: block; color: ${secondary}; font-size: 1.4vw; }
  footer { display: flex; justify-content: space-between; gap: 4vw; margin-top: 2vw; color: ${secondary}; font-size: 1.3vw; }
  footer span { white-space: nowrap; }

  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { max-width: 40vw; padding: 0.7vw; border-bottom: 1px solid ${border}; text-align: left; vertical-align: top; }
  th { background: ${input}; font-size: 1.35vw; }
  tfoot td { border-top: 2px solid ${text}; border-bottom: 0; font-weight: 700; }

  .figures tr > :first-child { width: 7vw; white-space: nowrap; }
  .figures tr > :nth-child(2) { overflow-wrap: anywhere; }
  .figures tr > :nth-child(n + 3) { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .unresolved td:last-child { background: ${tones.amber.background}; color: ${tones.amber.text}; font-weight: 700; }
`;
