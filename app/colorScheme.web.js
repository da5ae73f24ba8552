/** A browser reports every change by itself. */
export function refreshColorScheme() {}
