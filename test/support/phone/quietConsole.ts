import {isOurWarning} from './libraryWarnings';

// Tabs and lists update from their own timers, which can fire between steps.
const isAboutTheApp = ([text]) => !String(text).includes('not wrapped in act');

/** Fails each test of the file in which the app logs an error or a warning. */
export function expectQuietConsole() {
  const errors = jest.spyOn(console, 'error');
  const warnings = jest.spyOn(console, 'warn');
  // NativeWind logs when a changed class name makes it mount a view again.
  const logs = jest.spyOn(console, 'log');

  afterEach(() => {
    expect(errors.mock.calls.filter(isAboutTheApp)).toEqual([]);
    expect(warnings.mock.calls.filter(isOurWarning)).toEqual([]);
    expect(logs.mock.calls).toEqual([]);
  });
}
