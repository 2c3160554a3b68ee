import {isOnHost, parseHttpsLink, providerOf} from './links';

function youTubeIdOf(url: URL): string | undefined {
  if (isOnHost(url, 'youtu.be')) {
    return url.pathname.split('/')[1];
  }
  return isOnHost(url, 'youtube.com')
    ? (/^\/(?:shorts|live|embed)\/([^/]+)/.exec(url.pathname)?.[1] ??
        /[?&]v=([^&]+)/.exec(url.search)?.[1])
    : undefined;
}

/** A small picture on the link's own provider, where its address follows from the link. Otherwise null. */
export function thumbnailOf(link: string): string | null {
  const url = providerOf(link) && parseHttpsLink(link);
  if (!url) {
    return null;
  }
  const videoId = youTubeIdOf(url);
  if (videoId && /^[\w-]{11}$/.test(videoId)) {
    return `https://img.youtube.com/vi/${videoId}/mqdefault.jpg`;
  }
  const imageId = /^\/([a-z\d]{7})(?:\.[a-z\d]+)?$/i.exec(url.pathname)?.[1];
  if (imageId && isOnHost(url, 'imgur.com')) {
    return `https://i.imgur.com/${imageId}m.jpg`;
  }
  // Flickr's larger sizes have secrets of their own, so no other size follows from a link.
  const isPicture = /\.(jpe?g|png|gif)$/i.test(url.pathname);
  return isPicture && isOnHost(url, 'staticflickr.com') ? link : null;
}
