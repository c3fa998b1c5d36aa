import { COLORS } from './colors';

const { text, secondary, border, page } = COLORS.light;

/** Sized in viewport units, because iOS and Android print a CSS pixel at different scales. */
export const PRINTED_DOCUMENT_CSS = `
  @page { size: A4; margin: 14mm; }
  body { margin: 0; color: ${text}; font: 1.7vw/1.45 Inter, -apple-system, Roboto, Arial, sans-serif;
    overflow-wrap: break-word; -webkit-print-color-adjust: exact; }
  header { display: flex; align-items: center; gap: 1.4vw; font-size: 2.1vw; font-weight: 700; }
  header svg { width: 4.4vw; height: 4.4vw; }
  header small { margin-left: auto; font-weight: 400; }
  h1 { margin: 3.4vw 0 0; font-size: 4.2vw; font-weight: 800; letter-spacing: -0.03em; }
  h2 { margin: 3.6vw 0 0.8vw; font-size: 2.4vw; font-weight: 800; break-after: avoid; }
  p { margin: 0; white-space: pre-line; }
  .subtitle { margin-bottom: 2.4vw; color: ${secondary}; font-size: 2vw; }
  small { display: block; color: ${secondary}; font-size: 1.5vw; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { max-width: 40vw; padding: 0.9vw 1.2vw; border-bottom: 1px solid ${border}; text-align: left; vertical-align: top; }
  th { background: ${page}; color: ${secondary}; font-size: 1.3vw; letter-spacing: 0.08em; text-transform: uppercase; }
`;
