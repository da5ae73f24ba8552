import { estimated } from '../move.js';

/** The last resort for an event with no numbers. In an app that does give numbers, it is noise. */
export function halfScreen(app, screen) {
  return app.givesNumbers ? null : estimated('y', screen.size.y / 2);
}
