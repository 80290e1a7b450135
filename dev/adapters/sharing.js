export const sharing = {
  /** Downloads the file. */
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },

  shareText: (message) => navigator.clipboard.writeText(message),
};
