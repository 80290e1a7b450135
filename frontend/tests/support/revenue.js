import { createAdmin } from '../../../dev/scripts/testCompany';

/** Returns the admin of a restaurant with one `location` and the suggested types. */
export async function createRestaurantAdmin() {
  const admin = await createAdmin({ industry: 'hospitality' });
  await admin.api.post('/revenue/types/suggestions');
  await admin.api.post('/revenue/payment-types/suggestions');
  return { ...admin, location: await admin.api.post('/locations', { name: 'Lakeside' }) };
}

export async function listRevenueDays(member) {
  return (await member.api.get('/revenue/days')).items;
}
