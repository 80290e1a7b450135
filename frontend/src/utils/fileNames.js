/** Splits off the extension of a supported file type, with its dot. It is empty for any other. */
export function splitFileName(fileName) {
  const extension = /\.(pdf|jpe?g|png|hei[cf])$/i.exec(fileName)?.[0] ?? '';
  return { stem: fileName.slice(0, fileName.length - extension.length), extension };
}
