/** Generates documents of today's date that the real extractor can read. */
const { PYTHON_PATH, runBackendCommand } = require('./backend');

function buildScan(kind, variables) {
  const env = { ...process.env, PYTHONPATH: PYTHON_PATH, ...variables };
  return Buffer.from(runBackendCommand(`python -m rappo_dev.demo.scans ${kind}`, env), 'base64');
}

/** Returns a JPEG of a receipt from Baumarkt Keller AG over CHF 87.20, with 8.1% VAT. */
function buildReceiptPhoto() {
  return buildScan('receipt');
}

/** Returns a PDF with a QR-bill over CHF 729.20, with 8.1% VAT, due in 30 days. */
function buildInvoicePdf({ supplier = 'Alpina Getränke AG', number = '1001' } = {}) {
  return buildScan('invoice', { SUPPLIER: supplier, NUMBER: number });
}

module.exports = { buildInvoicePdf, buildReceiptPhoto };
