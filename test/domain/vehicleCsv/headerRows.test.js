import { parseVehicleCsv } from '../../../app/domain/vehicleImport.js';

const parseLines = (...lines) => parseVehicleCsv(lines.join('\n'));
const getWeights = ({ vehicles }) => vehicles.map((vehicle) => vehicle.gross_weight_t);

describe('a header of two rows', () => {
  const HEADER = 'Kennzeichen;Fahrzeugart;Abgasnorm;Kraftstoff;Gewicht;';
  const ROW = 'M-AB 1;Lkw;Euro 6;Diesel;6.900;12.000';

  test('takes the weight from the column that its second row names', () => {
    expect(getWeights(parseLines(HEADER, ';;;;Leergewicht;Gesamtgewicht', ROW))).toEqual([12]);
  });

  test('asks for the weight column when its second row is not understood', () => {
    const { vehicles, errors } = parseLines(HEADER, ';;;;leer;beladen', ROW);
    expect(vehicles).toEqual([]);
    expect(errors[0]).toEqual({ code: 'column_missing', field: 'gross_weight_t' });
  });

  test('refuses weights whose second row says pounds', () => {
    expect(
      parseLines('Plate,Class,Euro,Fuel,GVW', ',,,,lbs', 'A1,Truck,6,Diesel,26000').errors,
    ).toMatchObject([{ code: 'weight_invalid', row: 3 }]);
  });
});

describe('a second table in the sheet', () => {
  const FIRST_TABLE = ['Plate,Class,Euro,Fuel,GVW,Payload', 'A1,Truck,6,Diesel,18000,9000'];

  test('is read in its own column order', () => {
    const result = parseLines(
      ...FIRST_TABLE,
      'Plate,Class,Euro,Fuel,Payload,GVW',
      'B1,Van,6,Diesel,1200,3500',
    );
    expect(getWeights(result)).toEqual([18, 3.5]);
  });

  test('gives no weight from a column with another title', () => {
    const result = parseLines(...FIRST_TABLE, 'Plate,Class,Euro,Fuel,Kerb weight', 'B1,Van,6,Diesel,2100');
    expect(result.errors).toEqual([{ code: 'value_missing', row: 4, field: 'gross_weight_t' }]);
  });

  test('is not seen in a row whose values equal one-letter titles', () => {
    const result = parseLines('A;B;Land;Fahrzeugart;Abgasnorm;Kraftstoff;F.2', 'W-123;;A;Pkw;6;B;1800');
    expect(result.vehicles).toMatchObject([{ plate: 'W-123', plate_country: 'AT', fuel: 'petrol' }]);
  });
});
