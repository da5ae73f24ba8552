/** The application id. The app's own scrolling is never counted. */
export const OWN_PACKAGE = 'app.scrolldistance.tracker';
