/** Presses `buttonName` and answers the file chooser that it opens with `blob`. */
export async function chooseFile(app, buttonName, name, blob) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: blob.type, buffer: Buffer.from(await blob.arrayBuffer()) });
}
