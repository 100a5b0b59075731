import type { VNode } from "preact";
import { buildIdParams, readBody } from "../../../api-client";
import { api } from "../platform/api";
import { useQuery } from "../platform/queries";

/** A photo needs the session token, which an image element cannot send. */
async function fetchObjectUrl(photoUrl: string): Promise<string> {
  const photoId = photoUrl.slice(photoUrl.lastIndexOf("/") + 1);
  const content = await readBody(
    api.GET("/v1/photos/{id}", { ...buildIdParams(photoId), parseAs: "blob" }),
  );

  return URL.createObjectURL(content);
}

export function Photo({ url }: { url: string }): VNode {
  const { data: objectUrl } = useQuery({
    queryKey: ["photo", url],
    queryFn: () => fetchObjectUrl(url),
    staleTime: "static",
  });

  return (
    <div class="photo">
      {objectUrl && (
        <a href={objectUrl} target="_blank">
          <img src={objectUrl} alt="Photo" />
        </a>
      )}
    </div>
  );
}

export function PhotoGrid({ urls }: { urls: string[] }): VNode {
  return (
    <div class="photo-grid">
      {urls.map((url) => (
        <Photo key={url} url={url} />
      ))}
    </div>
  );
}

interface PhotoInputProps {
  label: string;
  multiple?: boolean;
  onSelect: (files: File[]) => void;
}

export function PhotoInput({
  label,
  multiple,
  onSelect,
}: PhotoInputProps): VNode {
  return (
    <label class="button secondary">
      {label}
      <input
        type="file"
        class="overlay-input"
        accept="image/jpeg,image/png,image/webp"
        multiple={multiple}
        onChange={({ currentTarget: input }) => {
          onSelect(Array.from(input.files ?? []));
          input.value = "";
        }}
      />
    </label>
  );
}
