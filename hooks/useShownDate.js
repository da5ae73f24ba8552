import { useRoute } from '@react-navigation/native';
import { isDate } from '../utils/dates.js';

/** The route's `date`, or `latest` without one. Any app can send a link, so it is checked. */
export function useShownDate(latest) {
  const date = useRoute().params?.date;
  return isDate(date) && date < latest ? date : latest;
}
