import type { VNode } from "preact";
import { uploadPhoto, type Schemas } from "../../../../api-client";
import type { SampleJobType } from "../../../../demo/data/job-descriptions";
import {
  JOB_PICTURES,
  type JobPictureName,
} from "../../../../demo/data/job-pictures";
import { ErrorNotice } from "../../components/error-notice";
import { FieldError } from "../../components/form";
import { Photo, PhotoInput } from "../../components/photos";
import { api } from "../../platform/api";
import { useAction } from "../../platform/queries";

interface PhotoPickerProps {
  photos: Schemas["Photo"][];
  onChange: (photos: Schemas["Photo"][]) => void;
  onSampleAdd: (jobType: SampleJobType) => void;
}

function getPictureUrl(name: JobPictureName): string {
  return `/pictures/${name}.jpg`;
}

export function PhotoPicker({
  photos,
  onChange,
  onSampleAdd,
}: PhotoPickerProps): VNode {
  const { isPending, error, runAction } = useAction();

  async function addFiles(files: Blob[]): Promise<void> {
    const uploads = files.map((file) => uploadPhoto(api, file));
    onChange([...photos, ...(await Promise.all(uploads))]);
  }

  async function addSample(
    name: JobPictureName,
    jobType: SampleJobType,
  ): Promise<void> {
    onSampleAdd(jobType);
    const response = await fetch(getPictureUrl(name));
    await addFiles([await response.blob()]);
  }

  return (
    <fieldset name="photoIds" class="stack tight" disabled={isPending}>
      <legend>Photos</legend>
      <p class="muted">Add 1 to 6 of your own, or tap a sample.</p>
      <div class="samples">
        {JOB_PICTURES.map(({ name, label, jobType }) => (
          <button
            key={name}
            type="button"
            onClick={() => runAction(() => addSample(name, jobType))}
          >
            <img src={getPictureUrl(name)} alt="" />
            {label}
          </button>
        ))}
      </div>
      <PhotoInput
        label="Add your own photos"
        multiple
        onSelect={(files) => runAction(() => addFiles(files))}
      />
      <div class="photo-grid">
        {photos.map((photo, index) => (
          <div key={photo.id} class="removable">
            <Photo url={photo.url} />
            <button
              type="button"
              aria-label={`Remove photo ${index + 1}`}
              onClick={() => onChange(photos.toSpliced(index, 1))}
            >
              ×
            </button>
          </div>
        ))}
      </div>
      <ErrorNotice error={error} />
      <FieldError name="photoIds" />
    </fieldset>
  );
}
