import { fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';
import { palettes } from '../../theme/palette.js';
import {
  BROWSER,
  CLIPS,
  createPhone,
  nextTick,
  odometer,
  openTab,
  settle,
  tap,
} from './support/phone.jsx';

const row = (name) => screen.getByRole('button', { name });

/** Monday the 4th has 8 m, Tuesday has a late night and a morning, and it is Wednesday noon. */
async function phoneWithThreeDays() {
  const phone = await createPhone({ now: '2027-01-04T15:00Z' });
  await phone.scroll(BROWSER, 8000);
  await phone.goTo('2027-01-05T01:00Z');
  await phone.scroll(CLIPS, 3000);
  await phone.recorder.record({ type: 'screen', on: false });
  await phone.goTo('2027-01-05T07:15Z');
  await phone.recorder.record({ type: 'screen', on: true });
  await phone.scroll(BROWSER, 1000);
  await phone.goTo('2027-01-06T12:00Z');
  await phone.scroll(CLIPS, 2000);
  return phone;
}

test('Apps ranks today, yesterday and the last 7 days', async () => {
  const phone = await phoneWithThreeDays();
  await phone.open();
  await openTab('Apps');
  const leader = () => screen.getAllByRole('button', { name: /%/ })[0];
  expect(leader()).toHaveTextContent(/Clips2.0 m100%/);

  await tap('Yesterday', 'radio');
  expect(leader()).toHaveTextContent(/Clips3.0 m75%/);

  await tap('Last 7 days', 'radio');
  expect(leader()).toHaveTextContent(/Browser9.0 m64%/);

  await tap(/Browser/);
  expect(row(/Mon 4 Jan/)).toHaveTextContent(/8.0 m/);
  expect(row(/Today/)).toHaveTextContent(/0 cm/);
});

test('History charts 30 days, empty ones included, and stays current', async () => {
  const phone = await phoneWithThreeDays();
  await phone.open();
  await openTab('History');
  fireEvent(screen.getByRole('figure'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  await settle();

  const { data, yAxisLabelTexts, maxValue } = screen.UNSAFE_getByType(BarChart).props;
  expect(data).toHaveLength(30);
  expect(data.filter((bar) => bar.frontColor === palettes.light.grip)).toHaveLength(27);
  expect(yAxisLabelTexts).toEqual(['0', '2 m', '4 m', '6 m', '8 m']);
  expect(data.slice(-3).map((bar) => bar.value / maxValue)).toEqual([1, 0.5, 0.25]);

  await phone.scroll(CLIPS, 1000);
  await nextTick();
  expect(row(/Today/)).toHaveTextContent(/3.0 m/);
});

test('History reaches back past 30 days on request', async () => {
  const phone = await createPhone({ now: '2026-12-01T12:00Z' });
  await phone.scroll(CLIPS, 1000);
  await phone.goTo('2027-01-06T12:00Z');
  await phone.open();
  await openTab('History');
  const listed = () => screen.UNSAFE_getByProps({ keyField: 'date' }).props.rows;
  expect(listed()).toHaveLength(30);

  await tap('Show earlier days');

  expect(listed().at(-1)).toMatchObject({ date: '2026-12-01', totalMm: 1000 });
  expect(screen.queryByText('Show earlier days')).toBeNull();
});

test('a past day has its own cards, with the night that ended on its morning', async () => {
  const phone = await phoneWithThreeDays();
  await phone.open();
  await openTab('History');

  await tap(/Yesterday/);

  expect(odometer()).toBe('4.0 m');
  expect(row(/Late night/)).toHaveTextContent(/3.0 mMonday night/);
  expect(row(/First hour awake/)).toHaveTextContent(/1.0 mUp at 07:15/);
});

test('Morning shows a dash for a day with no wake', async () => {
  const phone = await phoneWithThreeDays();
  await phone.open();

  await tap(/First hour awake/);

  expect(row(/Yesterday/)).toHaveTextContent(/1.0 mUp at 07:15/);
  expect(row(/Today/)).toHaveTextContent(/—No wake-up detected/);
});

describe('links', () => {
  test('one that starts the app opens its day, with Today behind it', async () => {
    const phone = await phoneWithThreeDays();
    await phone.open('scrolldistance://day/2027-01-04');
    expect(odometer()).toBe('8.0 m');

    await phone.back();

    expect(phone.route()).toBe('Today');
  });

  test('a roast’s link opens Today from another screen', async () => {
    const phone = await phoneWithThreeDays();
    await phone.open();
    await openTab('History');
    await tap('Settings');

    await phone.openLink('scrolldistance://today');

    expect(phone.route()).toBe('Today');
    expect(screen.getAllByLabelText(/ scrolled$/, { includeHiddenElements: true })).toHaveLength(1);
  });

  test.each(['2027-02-30', '2099-01-01', '0001-01-01', 'yesterday'])(
    'one to %s shows today',
    async (date) => {
      const phone = await phoneWithThreeDays();
      await phone.open(`scrolldistance://day/${date}`);

      expect(screen.getByText('on Wednesday 6 January')).toBeOnTheScreen();
    },
  );
});
