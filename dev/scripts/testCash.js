/** Cash book records, for the app's and the browser's tests. */

async function getCashBook(member) {
  return (await member.api.get('/cash/books')).items[0];
}

async function setOpeningBalance(member, amount) {
  const { id } = await getCashBook(member);
  return member.api.put(`/cash/books/${id}/opening-balance`, { date: '2020-01-01', amount });
}

function createCashEntry(member, date, values) {
  const entry = { date, direction: 'out', amount: '24.00', description: 'Stamps', ...values };
  return member.api.post('/cash/entries', entry);
}

async function listCashEntries(member) {
  return (await member.api.get('/cash/entries')).items;
}

module.exports = { createCashEntry, getCashBook, listCashEntries, setOpeningBalance };
