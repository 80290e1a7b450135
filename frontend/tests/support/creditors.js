import { openModule } from './actions';
import { createDocument, createFileAdapters } from './files';
import { renderApp } from './renderApp';

export async function createInvoice(member, overrides) {
  return member.api.post('/creditors', {
    document_id: (await createDocument(member)).id,
    supplier: 'Alpina AG',
    invoice_no: '1001',
    invoice_date: '2025-03-03',
    amount: '216.20',
    ...overrides,
  });
}

export async function listInvoices(member) {
  return (await member.api.get('/creditors')).items;
}

/** Opens Creditors as `member`, with a file picker that returns `files`. */
export async function openCreditors(member, files) {
  await renderApp(member, { adapters: createFileAdapters(files) });
  await openModule('Creditors');
}
