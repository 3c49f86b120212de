import { parseCountry } from '../../../app/domain/vehicleCsv/parseCountry.js';
import { parseClass, parseEuroStandard, parseFuel } from '../../../app/domain/vehicleCsv/parseTerms.js';
import { parseVehicleCsv } from '../../../app/domain/vehicleImport.js';

const UNKNOWN = { error: 'value_unknown' };

test.each([
  [
    'Spanish',
    'Matrícula;Tipo de vehículo;Nivel de emisiones;Combustible;MMA',
    'Tractocamión;EURO VI D;Gasóleo',
  ],
  [
    'Italian',
    'Targa;Tipo veicolo;Classe ambientale;Alimentazione;Massa complessiva',
    'Autocarro;Euro6;GASOL',
  ],
  [
    'Dutch',
    'kenteken;voertuigsoort;emissieklasse;brandstof;toegestane_maximum_massa_voertuig',
    'Trekker;6;D',
  ],
  [
    'Polish',
    'Nr rej.;Rodzaj pojazdu;Norma emisji spalin;Rodzaj paliwa;DMC [kg]',
    'Ciągnik siodłowy;Euro 6;ON',
  ],
  ['Romanian', 'Nr. inmatriculare;Categoria;Norma de poluare;Combustibil;MTMA', 'Cap tractor;E6;MOTORINA'],
  ['Czech', 'SPZ;Druh vozidla;Emisní norma;Palivo;Největší povolená hmotnost', 'Tahač návěsů;EURO VI;NM'],
])('a %s list is read', (_language, header, cells) => {
  expect(parseVehicleCsv(`${header}\nAB 123;${cells};18000`)).toEqual({
    vehicles: [{ plate: 'AB-123', class: 'truck', euro_standard: 6, fuel: 'diesel', gross_weight_t: 18 }],
    errors: [],
  });
});

describe('Euro standard', () => {
  test.each([
    ['Euro 0', 0],
    ['III', 3],
    ['EURO IV', 4],
    ['Euro V EEV', 5],
    ['Euro 5b', 5],
    ['Euro VIe', 6],
    ['Euro 6d-TEMP-EVAP', 6],
    ['Euro VI Step C', 6],
    ['EURO6;W;PI/CI; M, N1 I', 6],
    ['6.0', 6],
    ['Euro VII', 7],
  ])('"%s" is %d', (text, value) => expect(parseEuroStandard(text)).toEqual({ value }));

  test.each(['Euro', '8', '-6', '4/5', '4.5', 'V/VI', 'Euro 56', 'green'])('"%s" is reported', (text) => {
    expect(parseEuroStandard(text)).toEqual(UNKNOWN);
  });
});

describe('class', () => {
  test.each([
    ['N1', 'van'],
    ['CTTE', 'van'],
    ['Lkw Koffer 7,5 t', 'truck'],
    ['Lkw mit Anhänger', 'truck'],
    ['LKW-Anhaenger', 'trailer'],
    ['O4', 'trailer'],
  ])('"%s" is %s', (text, value) => expect(parseClass(text, 'en')).toEqual({ value }));

  test.each([
    ['Car carrier', 'en'],
    ['Van trailer', 'en'],
    ['Car', 'fr'],
    ['Bus', 'pl'],
  ])('"%s" is ambiguous in %s', (text, language) => expect(parseClass(text, language)).toEqual(UNKNOWN));
});

describe('fuel', () => {
  test.each([
    ['Gasoline', 'en', { fuel: 'petrol' }],
    ['Gasolio', 'it', { fuel: 'diesel' }],
    ['Benzin/LPG', 'de', { fuel: 'gas' }],
    ['Hybrid', 'de', { fuel: 'hybrid' }],
    ['Plug-in hybrid (petrol)', 'en', { fuel: 'hybrid', engine_fuel: 'petrol' }],
    ['Diesel/Elektro', 'de', { fuel: 'hybrid', engine_fuel: 'diesel' }],
    ['EE', 'fr', { fuel: 'hybrid', engine_fuel: 'petrol' }],
    ['EE', 'pl', { fuel: 'electric' }],
  ])('"%s" in %s is %j', (text, language, value) => expect(parseFuel(text, language)).toEqual({ value }));

  test.each(['EE', 'E', 'Diesel/LNG', 'not electric'])('"%s" is reported in an English file', (text) => {
    expect(parseFuel(text, 'en')).toEqual(UNKNOWN);
  });
});

describe('plate country', () => {
  test.each(['de', 'D', 'DEU', 'Deutschland', 'Niemcy'])('"%s" is Germany', (text) => {
    expect(parseCountry(text)).toEqual({ value: 'DE' });
  });

  test('an unassigned code is reported', () => expect(parseCountry('XX')).toEqual(UNKNOWN));
});

describe('first registration', () => {
  const parseDates = (dates, options) => {
    const rows = dates.map((date, index) => `TR-${index};van;6;diesel;3,5;${date}`);
    const text = ['Plate;Class;Euro;Fuel;GVW;First registered', ...rows].join('\n');
    const { vehicles, errors } = parseVehicleCsv(text, { today: '2027-01-12', ...options });
    return [...vehicles.map((vehicle) => vehicle.first_registered_on), ...errors.map(({ code }) => code)];
  };

  test.each([
    '2012-03-01',
    '20120301',
    '2012/3/1 00:00:00',
    '1.3.12',
    '1. 3. 2012',
    '1 March 2012',
    'Mar 1, 2012',
    '01-Mrz-12',
    '1 de marzo de 2012',
  ])('"%s" is 1 March 2012', (text) => expect(parseDates([text])).toEqual(['2012-03-01']));

  test.each([
    ['01/03/2012', 'date_ambiguous'],
    ['30.02.2012', 'date_invalid'],
    ['2012', 'date_invalid'],
    ['40969', 'date_invalid'],
    ['2027-01-13', 'date_out_of_range'],
  ])('"%s" is reported as %s', (text, code) => expect(parseDates([text])).toEqual([code]));

  test('another date in the column settles the order of day and month', () => {
    expect(parseDates(['01/03/2012', '05/14/2021'])).toEqual(['2012-01-03', '2021-05-14']);
  });

  test('a column that mixes both orders settles nothing', () => {
    expect(parseDates(['14/05/2021', '05/14/2021', '01/03/2012'])).toEqual([
      '2021-05-14',
      '2021-05-14',
      'date_ambiguous',
    ]);
  });

  test('the user can choose the order', () => {
    expect(parseDates(['01/03/2012'], { dateOrder: 'day_first' })).toEqual(['2012-03-01']);
  });

  test('a two-digit year is in the past', () => expect(parseDates(['14.05.98'])).toEqual(['1998-05-14']));
});

test('an electric vehicle with an engine fuel is a hybrid', () => {
  const { vehicles } = parseVehicleCsv('Plate,Class,Euro,Fuel,Engine fuel,GVW\nA1,Bus,5,Electric,Diesel,18');
  expect(vehicles).toMatchObject([{ fuel: 'hybrid', engine_fuel: 'diesel', euro_standard: 5 }]);
});

test('EV is not Euro V', () => {
  expect(parseEuroStandard('EV')).toEqual(UNKNOWN);
});

test('a Car of 19 t is reported, because it can be a French coach', () => {
  const { errors } = parseVehicleCsv('A;J;V.9;P.3;F.2\nAB-123-CD;Car;6;GO;19000');
  expect(errors).toEqual([{ code: 'value_unknown', row: 2, field: 'class', value: 'Car' }]);
});
