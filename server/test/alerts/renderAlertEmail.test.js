import assert from 'node:assert/strict';
import { test } from 'node:test';
import { renderAlertEmail } from '../../src/alerts/renderAlertEmail.js';

const buildAlert = (fields) => ({
  change: 'new',
  notice_id: fields?.zone_name,
  date: '2030-01-15',
  effective_until: null,
  zone_name: 'Paris',
  severity: 'ban',
  summary: 'High particulate levels.',
  source_authority: 'Préfecture de police',
  affected_classes: [],
  has_vehicle_filters: false,
  time_window: null,
  trip_names: [],
  ...fields,
});

const render = (alerts, language = 'en') =>
  renderAlertEmail({ language, today: '2030-01-14', alerts }, { publicUrl: 'https://api.example.com' });

test('text and HTML give the day, the notice, its source, the link and the disclaimer', () => {
  const { text, html } = render([
    buildAlert({ affected_classes: ['truck', 'van'], time_window: '05:30-24:00' }),
  ]);
  const expectedParts = [
    /Tomorrow, Tuesday,? 15 January/,
    /High particulate levels/,
    /trucks and vans/,
    /05:30-24:00/,
    /Préfecture de police/,
    /api\.example\.com\/open\/alerts/,
    /is not official/,
  ];
  for (const expected of expectedParts) {
    assert.match(text, expected);
    assert.match(html, expected);
  }
});

test("the email is in the user's language", () => {
  const { subject, text } = render([buildAlert()], 'de');
  assert.equal(subject, 'Morgen Fahrverbot: Paris');
  assert.match(text, /Morgen, Dienstag, 15\. Januar/);
});

test('bans come first, and the subject calls no other notice a ban', () => {
  const { subject, text } = render([
    buildAlert({ zone_name: 'Lyon', severity: 'restriction' }),
    buildAlert(),
  ]);
  assert.equal(subject, 'Driving ban tomorrow: Paris (+1 more alert)');
  assert.match(text, /Driving ban: Paris[^]*Restriction: Lyon/);
});

test('the subject names three zones at most', () => {
  const alerts = ['Lille', 'Lyon', 'Nice', 'Paris', 'Reims'].map((name) => buildAlert({ zone_name: name }));
  assert.equal(render(alerts).subject, 'Driving ban tomorrow: Lille, Lyon, Nice and 2 others');
});

test('a notice with vehicle filters does not claim to cover all vehicles', () => {
  assert.match(render([buildAlert({ has_vehicle_filters: true })]).text, /Applies to: certain vehicles/);
});

test('a notice for today and tomorrow gets one card that names its last day', () => {
  const alerts = ['2030-01-14', '2030-01-15'].map((date) =>
    buildAlert({ date, effective_until: '2030-01-16' }),
  );
  const { text } = render(alerts);
  assert.equal(text.match(/Driving ban: Paris/g).length, 1);
  assert.match(text, /Last day: Wednesday,? 16 January/);
});

test('markup and translation syntax in a trip name stay text', () => {
  const { text, html } = render([buildAlert({ trip_names: ['<b>A & B</b> $t(alerts.title) {{count}}'] })]);
  assert.ok(text.includes('<b>A & B</b> $t(alerts.title) {{count}}'));
  assert.ok(html.includes('&lt;b&gt;A &amp; B&lt;/b&gt;'));
});
