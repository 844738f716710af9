import { ImageBrokenIcon } from '@phosphor-icons/react';
import { type ReactElement, useState } from 'react';
import classes from './Photo.module.css';

/** Fills its parent, which sets `object-fit`. */
export function Photo({ url, label }: { url: string; label: string }): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string>();
  if (url !== failedUrl)
    return <img src={url} alt={label} className={classes.image} onError={() => setFailedUrl(url)} />;
  return (
    <span className={classes.fallback}>
      <ImageBrokenIcon size={26} weight="duotone" />
      Photo did not load
    </span>
  );
}
