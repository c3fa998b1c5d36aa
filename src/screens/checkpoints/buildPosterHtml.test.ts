import { FAKE_QR_CHECKPOINT } from '../../../dev/fake-api/fixtures';
import { buildPosterHtml } from './buildPosterHtml';

it('escapes the label, site name and organization name', async () => {
  const text = '<img src=x>';
  const html = await buildPosterHtml({ ...FAKE_QR_CHECKPOINT, label: text, siteName: text }, text);
  expect(html).not.toContain(text);
  expect(html).toContain('&lt;img src=x&gt;');
});
