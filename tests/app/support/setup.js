// Only what needs a device is replaced. The tracker is the real one, rebuilt for each test.
jest.mock('../../../services/sharedTracker.js', () => ({ __esModule: true, tracker: null }));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('../../../services/platform/files', () => ({ saveFile: jest.fn(), pickFile: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error');
});

afterEach(() => {
  const errors = console.error.mock.calls.map(([message]) => message);
  console.error.mockRestore();
  expect(errors).toEqual([]);
});
