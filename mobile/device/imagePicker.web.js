// expo-image-picker's web build drops the whole selection if one file has no image type, as a
// HEIC file has on many systems.
function askForFiles(properties) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    function finish() {
      resolve([...input.files].map((file) => ({ file, fileName: file.name, mimeType: file.type })));
      input.remove();
    }
    const common = { type: 'file', accept: 'image/*', hidden: true };
    Object.assign(input, common, properties, { onchange: finish, oncancel: finish });
    document.body.append(input);
    input.click();
  });
}

export const takePhoto = () => askForFiles({ capture: 'environment' });

/** A browser cannot limit how many are chosen. */
export const chooseFromGallery = (limit) => askForFiles({ multiple: limit > 1 });

export const takeInterruptedPick = async () => [];
