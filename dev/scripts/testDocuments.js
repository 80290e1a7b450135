/** Example files and uploads, for the app's and the browser's tests. */
const axios = require('axios');

/** Returns a one-page PDF that shows the ASCII `text`. */
function buildPdf(text = 'Example') {
  const content = `BT /F1 24 Tf 60 760 Td (${text}) Tj ET`;
  return Buffer.from(`%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources 5 0 R >> endobj
4 0 obj << /Length ${content.length} >> stream
${content}
endstream endobj
5 0 obj << /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> endobj
trailer << /Root 1 0 R >>
%%EOF`);
}

function buildPdfFile(name) {
  return { name, type: 'application/pdf', data: buildPdf() };
}

/** Uploads a file as `member`, with the query parameters `params`, and returns the document. */
function createDocument(member, { name = 'file.pdf', data = buildPdf(), ...params } = {}) {
  const form = axios.toFormData({});
  form.append('file', data, name);
  return member.api.post('/documents', form, { params });
}

module.exports = { buildPdf, buildPdfFile, createDocument };
