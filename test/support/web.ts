import type {Town} from './Town';

/** Fetches a path, or a public link, from the town's real server. */
export async function visit(town: Town, link: string, init?: RequestInit) {
  const {url} = town.backend.server;
  const {pathname, search} = new URL(link, url);
  const response = await fetch(url + pathname + search, init);
  const text = await response.text();
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    text,
    heading: /<h1[^>]*>(.*?)<\/h1>/s.exec(text)?.[1],
  };
}

/** The link in a mail's text that leads under `path`. */
export function linkIn({text}, path: string) {
  return text.split(/\s/).find(word => word.includes(path));
}
