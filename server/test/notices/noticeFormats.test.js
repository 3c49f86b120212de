import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseNoticeCsv } from '../../src/notices/parseNoticeCsv.js';
import { parseNoticeDate } from '../../src/notices/parseNoticeDate.js';

const EXPECTED_FIELDS = { zone: 'it-turin', effective_date: '2027-01-13', summary: 'Smog, again' };

const CSV_TEXTS = {
  commas: 'zone,effective_date,summary\nit-turin,2027-01-13,"Smog, again"\n',
  'semicolons and CRLF': 'zone;effective_date;summary\r\nit-turin;2027-01-13;Smog, again\r\n',
  tabs: 'zone\teffective_date\tsummary\nit-turin\t2027-01-13\tSmog, again',
  'spaced, capitalised headers': 'Zone;Effective Date; Summary\nit-turin;2027-01-13;Smog, again',
  'a title and empty rows':
    'Bans, week 2\n;;\nzone;effective_date;summary\n\nit-turin;2027-01-13;Smog, again\n;;',
};

for (const [description, text] of Object.entries(CSV_TEXTS)) {
  test(`CSV with ${description} is read`, () => {
    const entries = parseNoticeCsv(text, 'day.csv');
    assert.deepEqual(
      entries.map((entry) => entry.fields),
      [EXPECTED_FIELDS],
    );
  });
}

test('rows are numbered as in the spreadsheet', () => {
  assert.equal(parseNoticeCsv(CSV_TEXTS['a title and empty rows'], 'day.csv')[0].record, 'row 5');
});

test('an unquoted delimiter in a cell is refused instead of truncating the text', () => {
  const text = 'zone,effective_date,summary\nit-turin,2027-01-13,Smog, again';
  assert.throws(() => parseNoticeCsv(text, 'day.csv'), /row 2: " again" is in a column without a header/);
});

test('an unclosed quote is refused instead of swallowing the rows below', () => {
  const text = 'zone,effective_date,summary\nit-turin,2027-01-13,"Smog\nit-rome,2027-01-13,Smog';
  assert.throws(() => parseNoticeCsv(text, 'day.csv'), /row 2: Quoted field unterminated/);
});

test('CSV without a header row is refused', () => {
  assert.throws(() => parseNoticeCsv('it-turin,2027-01-13', 'day.csv'), /has no header row/);
});

const DATE_TEXTS = [
  '2027-01-13',
  '2027/1/13',
  '2027-01-13 00:00:00',
  '13.01.2027',
  '13.1.27',
  '13/01/2027',
  '1/13/27',
  '13-Jan-27',
  'January 13, 2027',
];

for (const text of DATE_TEXTS) {
  test(`"${text}" is read as 13 January 2027`, () => {
    assert.deepEqual(parseNoticeDate(text), { date: '2027-01-13' });
  });
}

test('a date that reads both ways is refused with both readings', () => {
  assert.match(parseNoticeDate('03/02/2027').problem, /could be 2027-02-03 or 2027-03-02/);
});

test('dateOrder decides a date that reads both ways', () => {
  assert.deepEqual(parseNoticeDate('03/02/2027', 'dmy'), { date: '2027-02-03' });
});

test('a date that does not exist is refused', () => {
  assert.match(parseNoticeDate('2027-02-30').problem, /is not a date/);
});
