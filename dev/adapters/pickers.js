function describeFile(file) {
  return { uri: URL.createObjectURL(file), name: file.name, type: file.type, size: file.size };
}

function openFileInput(accept, isMultiple) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept, multiple: isMultiple });
    input.addEventListener('change', () => resolve([...input.files].map(describeFile)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const pickers = {
  requestCameraAccess: async () => true,
  takePhoto: () => openFileInput('image/*', false),
  getPendingPhoto: async () => null,
  pickPhotos: ({ isMultiple }) => openFileInput('image/*', isMultiple),
  pickDocuments: ({ isMultiple }) => openFileInput('.pdf,.jpg,.jpeg,.png,.heic', isMultiple),
  pickSpreadsheet: () => openFileInput('.csv,.txt,.xlsx', false),
};
