// Jest gives each test file a copy of process.env, and only the real one changes the time zone.
const { env } = process.getBuiltinModule('process');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function setTimeZone(timeZone) {
  env.TZ = timeZone;
}

export function resetTimeZone() {
  setTimeZone(initialTimeZone);
}
