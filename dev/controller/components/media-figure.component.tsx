import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useId, type ReactElement } from 'react';
import { fetchMediaBytes } from '../../../src/core/firebase/chunked-media-store.adapter';
import { SECOND_MS } from '../../../src/domain/duration';
import { useController } from '../hooks/use-controller.hook';

interface MediaFigureProps {
  remoteKey: string;
  title: string;
  caption: string;
}

/** A thumbnail that enlarges. An uploaded SVG is shown only through `<img>`, where it cannot run script. */
export function MediaFigure({
  remoteKey,
  title,
  caption,
}: MediaFigureProps): ReactElement {
  const { database } = useController();
  const popoverId = useId();
  const mimeType = remoteKey.endsWith('.svg') ? 'image/svg+xml' : 'image/jpeg';
  const { data: imageUrl } = useQuery({
    queryKey: ['media', remoteKey],
    queryFn: async () =>
      `data:${mimeType};base64,${fromByteArray(await fetchMediaBytes(database, remoteKey))}`,
    // A pod can arrive before its file.
    retry: true,
    retryDelay: 2 * SECOND_MS,
    staleTime: Infinity,
  });
  return (
    <figure className="media">
      <button popoverTarget={popoverId} disabled={!imageUrl}>
        {imageUrl ? <img src={imageUrl} alt={title} /> : 'Waiting for upload'}
      </button>
      <img id={popoverId} popover="auto" src={imageUrl} alt={title} />
      <figcaption className="lines">
        {title}
        <small>{caption}</small>
      </figcaption>
    </figure>
  );
}
