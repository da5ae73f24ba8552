function icon(colour, path) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40"><circle cx="20" cy="20" r="20" fill="${colour}"/><path d="${path}" fill="none" stroke="#fff" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

const app = (packageName, label, colour, path) => ({
  packageName,
  label,
  icon: icon(colour, path),
});

export const SAMPLE_PREFIX = 'sample.';

export const FEED = app('preview.feed', 'Feed', '#2563EB', 'M12 13h16M12 20h16M12 27h10');
export const READER = app('preview.reader', 'Reader', '#9333EA', 'M13 12h14v16l-7-5-7 5z');
export const NOTES = app('preview.notes', 'Notes', '#B45309', 'M12 28l2-6 10-10 4 4-10 10z');

export const SAMPLES = {
  clips: app('sample.clips', 'Sample Clips', '#BE185D', 'M16 12v16l13-8z'),
  photos: app('sample.photos', 'Sample Photos', '#7C3AED', 'M10 27l7-12 5 8 3-4 5 8z'),
  forum: app('sample.forum', 'Sample Forum', '#C2410C', 'M20 29V12M13 19l7-7 7 7'),
  news: app('sample.news', 'Sample News', '#334155', 'M12 12h16v16H12zM16 18h8M16 23h8'),
  chat: app('sample.chat', 'Sample Chat', '#0F766E', 'M11 13h18v12H19l-5 4v-4h-3z'),
};
