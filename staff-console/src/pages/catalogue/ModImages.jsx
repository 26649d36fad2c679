import { MAX_MOD_IMAGES } from '@pahiya/core/mods';
import { ImagePlus, Star, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { api } from '../../api/client';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FileButton from '../../components/FileButton';
import ReasonDialog from '../../components/ReasonDialog';
import { countOf } from '../../format';
import Thumbnail from './Thumbnail';

const idIn = (url) => url.split('/').at(-1);

/** Uploads files in turn. Trying again after a failure sends only those that are left. */
const uploaderOf = (path, waiting) => async (reason) => {
  while (waiting.length) {
    const form = new FormData();
    form.append('reason', reason);
    form.append('file', waiting[0]);
    await api.post(`${path}/images`, form).catch(({ message, fields }) => {
      throw new Error(`${waiting[0].name}: ${fields?.file ?? message}`);
    });
    waiting.shift();
  }
};

export default function ModImages({ path, imageUrls }) {
  const [question, ask] = useState(null);

  const upload = (files) =>
    ask({
      title: `Upload ${countOf(files.length, 'image')}?`,
      action: 'Upload',
      reasons: ['From the seller', 'Our own photo'],
      run: uploaderOf(path, files),
    });
  const makeCover = (url) =>
    ask({
      title: 'Make this the cover?',
      action: 'Make cover',
      reasons: ['Clearer image'],
      run: (reason) => api.put(`${path}/cover`, { imageId: idIn(url), reason }),
    });
  const remove = (url) =>
    ask({
      title: 'Remove this image?',
      action: 'Remove',
      danger: true,
      reasons: ['Wrong image'],
      run: (reason) => api.delete(`${path}/images/${idIn(url)}`, undefined, { params: { reason } }),
    });

  return (
    <Card title="Images">
      {imageUrls.length > 0 && (
        <ul className="grid grid-cols-[repeat(auto-fill,minmax(7.5rem,1fr))] gap-x-3">
          {imageUrls.map((url, index) => (
            <li key={url}>
              <Thumbnail url={url} alt={`Image ${index + 1}`} className="aspect-4/3" />
              <div className="flex items-center justify-between">
                {index ? (
                  <Button
                    kind="bare"
                    icon={Star}
                    aria-label={`Make image ${index + 1} the cover`}
                    onClick={() => makeCover(url)}
                  />
                ) : (
                  <Badge tone="link">Cover</Badge>
                )}
                <Button
                  kind="bare"
                  icon={Trash2}
                  aria-label={`Remove image ${index + 1}`}
                  onClick={() => remove(url)}
                />
              </div>
            </li>
          ))}
        </ul>
      )}
      <p className="text-quiet">
        Up to {MAX_MOD_IMAGES} JPEG, PNG or WebP images. With none, the app draws the category.
      </p>
      <FileButton
        label="Add images"
        icon={ImagePlus}
        accept="image/jpeg,image/png,image/webp"
        multiple
        disabled={imageUrls.length >= MAX_MOD_IMAGES}
        onPick={upload}
      />
      {question && <ReasonDialog {...question} onClose={() => ask(null)} />}
    </Card>
  );
}
