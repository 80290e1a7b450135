import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerAdapters } from '../../src/adapters/registry';
import { deleteReportDrafts } from '../../src/pages/absences/reportDraft';

function storeDraft(userId) {
  const draft = { schema_version: 1, values: { certificate: { name: `${userId}.jpg` } } };
  return AsyncStorage.setItem(`rappo.reportDraft.${userId}.entity.employee`, JSON.stringify(draft));
}

it('deletes the drafts and certificates of one user only', async () => {
  const deleteFile = jest.fn();
  registerAdapters({ files: { deleteFile } });
  await storeDraft('anna');
  await storeDraft('beat');

  await deleteReportDrafts('anna');

  expect(await AsyncStorage.getAllKeys()).toEqual(['rappo.reportDraft.beat.entity.employee']);
  expect(deleteFile.mock.calls).toEqual([[{ name: 'anna.jpg' }]]);
});
