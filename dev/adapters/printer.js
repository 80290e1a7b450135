export const printer = {
  /** Opens the page in a new tab, from where the browser can print it. */
  async sharePdf(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
};
