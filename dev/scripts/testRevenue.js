/** Revenue records, for the app's and the browser's tests. */
const { createAdmin } = require('./testCompany');

/** Returns the admin of a restaurant with one `location` and the suggested types. */
async function createRestaurantAdmin() {
  const admin = await createAdmin({ industry: 'hospitality' });
  await admin.api.post('/revenue/types/suggestions');
  await admin.api.post('/revenue/payment-types/suggestions');
  return { ...admin, location: await admin.api.post('/locations', { name: 'Lakeside' }) };
}

function createRevenueDay(admin, date, overrides) {
  const lines = [
    { kind: 'revenue', type_name: 'Kitchen', amount: '100.00' },
    { kind: 'payment', type_name: 'Card', amount: '100.00' },
  ];
  return admin.api.post('/revenue/days', {
    location_id: admin.location.id,
    date,
    lines,
    ...overrides,
  });
}

async function listRevenueDays(member) {
  return (await member.api.get('/revenue/days')).items;
}

module.exports = { createRestaurantAdmin, createRevenueDay, listRevenueDays };
