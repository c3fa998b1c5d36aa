import { html } from 'hono/html';
import type { Mail } from './mailer.js';

interface MailContent {
  to: string;
  subject: string;
  body: string;
  details: { label: string; value: string }[];
  footer: string;
}

/** Renders the text and HTML parts. `html` escapes every interpolated value. */
export async function renderMail({ to, subject, body, details, footer }: MailContent): Promise<Mail> {
  const detailLines = details.map(({ label, value }) => `${label}: ${value}`).join('\n');
  const detailBlocks = details.map(
    ({ label, value }) =>
      html`<div style="margin-top:8px;padding:12px 16px;border-radius:14px;background:#f1f1f5">
        <div style="font-size:13px;color:#5b677a">${label}</div>
        <div style="font-size:17px;font-weight:700">${value}</div>
      </div>`,
  );
  const document = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
      </head>
      <body style="margin:0;padding:16px;background:#f8f8fb;font-family:Inter,Arial,sans-serif;color:#0f172a">
        <div
          style="max-width:460px;margin:auto;padding:20px;border:1px solid #e9e9ef;border-radius:20px;background:#fff;word-break:break-word"
        >
          <div style="font-size:15px;font-weight:800;color:#4f46e5">Shiftmark</div>
          <h1 style="font-size:22px">${subject}</h1>
          <p style="font-size:15px;line-height:22px;white-space:pre-line">${body}</p>
          ${detailBlocks}
          <p style="margin:20px 0 0;font-size:13px;color:#5b677a">${footer}</p>
        </div>
      </body>
    </html>`;
  return {
    to,
    subject,
    text: [body, detailLines, footer].filter(Boolean).join('\n\n'),
    html: document.toString(),
  };
}
