import { PNG } from 'pngjs';
import { uploadFile, type FileRef } from '../../src/services/generated/api';
import type { RequestOptions } from '../../src/services/httpClient';

const IMAGE_WIDTH = 960;
const IMAGE_HEIGHT = 600;

/** A rounded rectangle on a 960 x 600 canvas. `color` is `#rrggbb`. */
export type Shape = [x: number, y: number, width: number, height: number, radius: number, color: string];

function drawShape(pixels: Buffer, [left, top, width, height, radius, color]: Shape): void {
  const rgba = Number.parseInt(`${color.slice(1)}ff`, 16);
  for (let y = 0; y < height; y++) {
    const cornerDistance = Math.max(radius - y - 0.5, y + 0.5 - (height - radius), 0);
    const inset = Math.round(radius - Math.sqrt(radius ** 2 - cornerDistance ** 2));
    for (let x = inset; x < width - inset; x++)
      pixels.writeUInt32BE(rgba, ((top + y) * IMAGE_WIDTH + left + x) * 4);
  }
}

export function buildDemoImage(backgroundColor: string, shapes: Shape[]): Blob {
  const data = Buffer.alloc(IMAGE_WIDTH * IMAGE_HEIGHT * 4, `${backgroundColor.slice(1)}ff`, 'hex');
  for (const shape of shapes) drawShape(data, shape);
  return new Blob([PNG.sync.write({ width: IMAGE_WIDTH, height: IMAGE_HEIGHT, data })], {
    type: 'image/png',
  });
}

/** An identity card on a desk. */
export function buildDemoCardImage(color: string): Blob {
  return buildDemoImage('#d9cfc1', [
    [86, 62, 800, 490, 36, '#bfb4a4'],
    [80, 52, 800, 490, 36, '#fbfaf7'],
    [110, 82, 740, 84, 20, color],
    [134, 102, 44, 44, 22, '#fbfaf7'],
    [198, 114, 300, 20, 10, '#fbfaf7'],
    [110, 194, 210, 250, 20, '#dfe5ee'],
    [167, 228, 96, 104, 48, '#8794a8'],
    [135, 344, 160, 84, 42, '#8794a8'],
    ...[340, 260, 400].flatMap((width, index): Shape[] => [
      [356, 204 + index * 84, 120, 12, 6, '#b6bfcc'],
      [356, 228 + index * 84, width, 22, 11, '#3c475a'],
    ]),
    [764, 204, 86, 68, 14, '#e3c26f'],
    [110, 472, 740, 14, 7, '#b6bfcc'],
    [110, 498, 620, 14, 7, '#b6bfcc'],
  ]);
}

/** One A4 page. The text must be Latin-1, and lines do not wrap. */
export function buildDemoPdf(title: string, lines: string[]): Blob {
  const encodeText = (text: string) => `<${Buffer.from(text, 'latin1').toString('hex')}>`;
  const body = lines.map((line) => `${encodeText(line)} '`).join(' ');
  const stream = `BT /F1 22 Tf 64 760 Td ${encodeText(title)} Tj /F1 12 Tf 20 TL T* ${body} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
  ];
  let content = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(content.length).padStart(10, '0')} 00000 n \n`;
    content += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${content.length}\n%%EOF\n`;
  return new Blob([content, crossReferences, trailer], { type: 'application/pdf' });
}

/** Only `uploader` can attach the result. */
export function uploadDemoFile(uploader: { auth: RequestOptions }, file: Blob): Promise<FileRef> {
  return uploadFile({ file }, uploader.auth);
}
