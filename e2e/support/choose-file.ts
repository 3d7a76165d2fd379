/** Presses the button `name` and answers its file picker with a CSV file of `lines`. */
export async function chooseFile(page, name, lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name }).click();
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'people.csv', mimeType: 'text/csv', buffer });
}
