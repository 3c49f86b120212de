import { scrubCrashEvent } from '../../app/domain/crashEvent.js';

const FRAME = {
  filename: 'app:///main.jsbundle',
  function: 'saveRecord',
  lineno: 1,
  colno: 5120,
  in_app: true,
};

const scrubException = (exception) =>
  scrubCrashEvent({ exception: { values: [exception] } }).exception.values[0];

it('keeps the type and the frames of an exception, without their variables', () => {
  const frames = [{ ...FRAME, vars: { plate: 'TR-4471' } }];
  expect(scrubException({ type: 'RangeError', value: 'Bad plate TR-4471', stacktrace: { frames } })).toEqual({
    type: 'RangeError',
    value: '[removed]',
    stacktrace: { frames: [FRAME] },
  });
});

it('drops a frame that was parsed from the message', () => {
  const frames = [{ filename: 'app:///main.jsbundle', function: 'dispatch', lineno: 12 }];
  expect(scrubException({ stacktrace: { frames } }).stacktrace.frames).toEqual([]);
});

it.each([
  ["Cannot read property 'zone_ids' of undefined", true],
  ["Cannot read property 'TR-4471' of undefined", false],
  ["Cannot read property 'zone_ids' of undefined at Hauptstrasse 5", false],
])('keeps the message "%s": %s', (value, isKept) => {
  expect(scrubException({ value }).value).toBe(isKept ? value : '[removed]');
});

it('drops breadcrumbs, URLs and every field that it does not know', () => {
  const event = {
    event_id: 'event-1',
    message: 'TR-4471',
    request: { url: 'zoneahead://magic?code=7KQ2' },
    breadcrumbs: [{ data: { url: '/geocode?q=Hauptstrasse' } }],
    tags: { operation: 'sync', code: 'TR-4471', address: 'Berlin' },
    field_of_a_later_sdk: 'dispatch@example.com',
  };
  expect(scrubCrashEvent(event)).toEqual({
    event_id: 'event-1',
    tags: { operation: 'sync' },
    exception: { values: [] },
  });
});
