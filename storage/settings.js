import * as v from 'valibot';

const KEY = 'settings';

const flag = v.boolean('must be true or false');
const time = v.pipe(
  v.string('must be a time'),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm'),
);
const choice = (...options) => v.picklist(options, `must be one of ${options.join(', ')}`);

/** Each setting's rule and default. */
const FIELDS = {
  midnightSummary: [flag, false],
  morningReport: [flag, false],
  morningTime: [time, '08:30'],
  lateStart: [time, '00:00'],
  lateEnd: [time, '05:00'],
  roastLevel: [choice('off', 'mild', 'savage'), 'mild'],
  units: [choice('metric', 'imperial'), 'metric'],
  excludedPackages: [v.array(v.string('must be names'), 'must be a list'), []],
  internetAllowed: [flag, false],
  liveRoasts: [flag, false],
  liveRoastsOffered: [flag, false],
  notificationsRefused: [flag, false],
  welcomed: [flag, false],
};

const mapFields = (pick) =>
  Object.fromEntries(Object.entries(FIELDS).map(([name, field]) => [name, pick(...field, name)]));

export const DEFAULT_SETTINGS = mapFields((rule, fallback) => fallback);

const RULES = v.strictObject(
  mapFields((rule) => rule),
  'is not a setting',
);

/** `settings` with `patch` applied. Throws a message fit to show if the result is not allowed. */
export function changeSettings(settings, patch) {
  const { issues, output } = v.safeParse(RULES, { ...settings, ...patch });
  if (issues) throw new Error(`${v.getDotPath(issues[0])} ${issues[0].message}`);
  if (output.lateStart === output.lateEnd) {
    throw new Error('The late-night window must start and end at different times.');
  }
  return output;
}

const STORED = v.fallback(v.pipe(v.string(), v.parseJson(), v.looseObject({})), {});

/** Stored text as settings, with the default in place of each field that is damaged. */
function salvage(text) {
  const stored = v.parse(STORED, text);
  if (Array.isArray(stored.excludedPackages)) {
    stored.excludedPackages = stored.excludedPackages.filter((name) => typeof name === 'string');
  }
  const settings = mapFields((rule, fallback, name) =>
    v.is(rule, stored[name]) ? stored[name] : fallback,
  );
  const { lateStart, lateEnd } =
    settings.lateStart === settings.lateEnd ? DEFAULT_SETTINGS : settings;
  return { ...settings, lateStart, lateEnd };
}

export function createSettingsStore(keyValues) {
  let settings = null;
  return {
    async read() {
      if (settings === null) {
        const stored = salvage(await keyValues.getItem(KEY));
        settings ??= stored;
      }
      return settings;
    },
    async write(next) {
      await keyValues.setItem(KEY, JSON.stringify(next));
      settings = next;
    },
  };
}
