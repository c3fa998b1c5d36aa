import { escape } from 'es-toolkit/string/escape';
import { toString as renderQrCode } from 'qrcode';
import { buildQrPayload } from '../../offline/qrPayload';
import type { Checkpoint } from '../../services/generated/api';
import { LOGO_SVG } from '../../theme/logo';
import { POSTER_CSS } from '../../theme/posterStyles';

export function buildQrCodeSvg(checkpoint: Checkpoint): Promise<string> {
  // Level Q survives a scuffed or partly covered print.
  return renderQrCode(buildQrPayload(checkpoint), { type: 'svg', errorCorrectionLevel: 'Q' });
}

export async function buildPosterHtml(checkpoint: Checkpoint, organizationName: string): Promise<string> {
  const qrCodeSvg = await buildQrCodeSvg(checkpoint);
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>${escape(checkpoint.label)}</title>
    <style>${POSTER_CSS}</style>
  </head>
  <body>
    <header>${LOGO_SVG}<span>Shiftmark</span></header>
    <h1>Check in and out here</h1>
    <div class="code">${qrCodeSvg}</div>
    <h2>${escape(checkpoint.label)}</h2>
    <p>${escape(checkpoint.siteName)} · ${escape(organizationName)}</p>
    <ol>
      <li><b>1</b>Open Shiftmark</li>
      <li><b>2</b>Tap Check in or Check out</li>
      <li><b>3</b>Scan this code</li>
    </ol>
  </body>
</html>`;
}
