/** Whether the accessibility service is known not to be running. 'unknown' is taken as running. */
export const isServiceDown = (service) => service === 'off' || service === 'stalled';
