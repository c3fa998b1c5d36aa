import { BRAND_COLORS } from './colors';

export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64" fill="none" stroke-linecap="round">
  <rect width="64" height="64" rx="18" fill="${BRAND_COLORS.primary}"/>
  <path d="M49 32a17 17 0 1 1-10.5-15.7" stroke="${BRAND_COLORS.light}" stroke-width="5"/>
  <path d="M24 30.5l7.5 7.5L48 20" stroke="${BRAND_COLORS.onPrimary}" stroke-width="5.5" stroke-linejoin="round"/>
</svg>`;
