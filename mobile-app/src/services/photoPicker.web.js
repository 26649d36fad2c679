import { PHOTO_SIDES, shrunkTo } from '@pahiya/core/photos/sizes';

const askForFiles = (attributes) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
    Object.entries(attributes).forEach(([name, value]) => input.setAttribute(name, value));
    input.onchange = input.oncancel = () => {
      resolve([...input.files]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });

export const takePhoto = () => askForFiles({ capture: 'environment' });

export const choosePhotos = (most) => askForFiles(most > 1 ? { multiple: '' } : {});

/** A page that is closed while its picker is open is never told what was picked. */
export const interruptedPicks = async () => [];

function copyOf(bitmap, side) {
  const canvas = Object.assign(document.createElement('canvas'), shrunkTo(bitmap, side));
  const pen = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', imageSmoothingQuality: 'high' });
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return new Promise((resolve, reject) =>
    canvas.toBlob((blob) => (blob ? resolve(blob) : reject(new Error('Could not encode'))), 'image/jpeg', 0.8),
  );
}

export async function shrink(file, { hasThumb = true } = {}) {
  const bitmap = await createImageBitmap(file);
  try {
    const thumb = hasThumb ? await copyOf(bitmap, PHOTO_SIDES.thumb) : undefined;
    const display = await copyOf(bitmap, PHOTO_SIDES.display);
    return { ...shrunkTo(bitmap, PHOTO_SIDES.display), thumb, display };
  } finally {
    bitmap.close();
  }
}
