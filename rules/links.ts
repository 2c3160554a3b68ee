import type {Attachment} from '../models/entry';

type Provider = Attachment['provider'];

const ALLOWED_HOSTS: [host: string, provider: Provider][] = [
  ['youtube.com', 'video'],
  ['youtu.be', 'video'],
  ['vimeo.com', 'video'],
  ['flickr.com', 'photo'],
  ['flic.kr', 'photo'],
  ['staticflickr.com', 'photo'],
  ['imgur.com', 'photo'],
  ['photos.google.com', 'photo'],
  ['photos.app.goo.gl', 'photo'],
];

/** Null unless it is a plain https address. Parsers disagree on white space and backslashes. */
export function parseHttpsLink(link: string): URL | null {
  if (!/^https:\/\/[^\s\\]+$/i.test(link)) {
    return null;
  }
  try {
    return new URL(link);
  } catch {
    return null;
  }
}

export const isOnHost = (url: URL, host: string): boolean =>
  url.hostname === host || url.hostname.endsWith(`.${host}`);

/** Null when the link is not https on an allowed host. */
export function providerOf(link: string): Provider | null {
  const url = parseHttpsLink(link);
  if (!url || url.username || url.password || url.port) {
    return null;
  }
  return ALLOWED_HOSTS.find(([host]) => isOnHost(url, host))?.[1] ?? null;
}

export function attachmentsOf(entry: {
  id: string;
  attachments: string[];
}): Attachment[] {
  return entry.attachments.map((url, index) => ({
    id: `${entry.id}:${index}`,
    entryId: entry.id,
    url,
    provider: providerOf(url) ?? 'photo',
    title: null,
  }));
}
