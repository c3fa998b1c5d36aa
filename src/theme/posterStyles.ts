import { COLORS } from './colors';

const { text, secondary, accent, tones } = COLORS.light;

/** Sized in viewport units, because iOS and Android print a CSS pixel at different scales. */
export const POSTER_CSS = `
  @page { size: A4; margin: 0; }
  body { margin: 0; padding: 8vw 9vw 0; color: ${text}; text-align: center; overflow-wrap: anywhere;
    font-family: Inter, -apple-system, Roboto, Arial, sans-serif; -webkit-print-color-adjust: exact; }
  header { display: flex; align-items: center; justify-content: center; gap: 1.6vw; font-size: 3.4vw; font-weight: 800; }
  header svg { width: 6vw; height: 6vw; }
  h1 { margin: 4vw 0; font-size: 6.8vw; font-weight: 800; letter-spacing: -0.03em; }
  .code { width: 60vw; margin: 0 auto; padding: 1.5vw; border: 0.9vw solid ${accent}; border-radius: 5vw; }
  .code svg { display: block; }
  h2 { margin: 4vw 0 1vw; font-size: 4.6vw; font-weight: 800; }
  p { margin: 0; font-size: 2.7vw; color: ${secondary}; }
  ol { display: flex; gap: 2vw; margin: 5vw 0 0; padding: 0; list-style: none; }
  li { flex: 1; padding: 2.4vw; border-radius: 2.4vw; background: ${tones.indigo.background}; font-size: 2.3vw; }
  li b { display: block; margin-bottom: 0.6vw; font-size: 3.4vw; color: ${accent}; }
`;
