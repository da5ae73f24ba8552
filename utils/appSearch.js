const fold = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The apps whose name holds `search`, ignoring case and accents, with `pinned` packages first. */
export function searchApps(apps, search, pinned) {
  const wanted = fold(search.trim());
  const found = apps.filter((app) => fold(app.appLabel).includes(wanted));
  const isPinned = (app) => pinned.includes(app.packageName);
  return [...found.filter(isPinned), ...found.filter((app) => !isPinned(app))];
}
