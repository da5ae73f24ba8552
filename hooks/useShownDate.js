import { useRoute } from '@react-navigation/native';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

const isDate = (text) => /^2\d{3}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

/** The route's `date`, or `latest` without one. Any app can send a link, so it is checked. */
export function useShownDate(latest) {
  const date = useRoute().params?.date;
  return isDate(date) && date < latest ? date : latest;
}
