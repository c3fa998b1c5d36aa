import { COLORS } from './colors';

const { text, secondary, accent } = COLORS.light;

/** Sized in viewport units, because iOS and Android print a CSS pixel at different scales. */
export const CODE_SHEET_CSS = `
  @page { size: A4; margin: 10mm; }
  body { margin: 0; color: ${text}; font: 1.7vw/1.4 Inter, -apple-system, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
  table { margin: 1px auto; border-collapse: collapse; }
  tr { break-inside: avoid; }
  td { width: 44vw; padding: 2.6vw; border: 1px dashed ${secondary}; vertical-align: top; }
  h2 { margin: 0; font-size: 2.5vw; font-weight: 800; }
  p { margin: 0.6vw 0; color: ${secondary}; }
  dl { display: grid; grid-template-columns: auto 1fr; align-items: baseline; gap: 0.3vw 2vw; margin: 1.2vw 0; }
  dt { color: ${secondary}; }
  dd { margin: 0; font-weight: 700; }
  dd:last-child { color: ${accent}; font-size: 3vw; }
`;
