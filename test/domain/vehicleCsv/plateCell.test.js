import { parseVehicleCsv } from '../../../app/domain/vehicleImport.js';

test.each(['14.05.2021', '2021-05-14'])(
  'the date %s under "Registration" is not imported as a plate',
  (date) => {
    const result = parseVehicleCsv(`Registration,Class,Euro,Fuel,Weight\n${date},truck,6,diesel,18`);

    expect(result).toEqual({
      vehicles: [],
      errors: [{ code: 'plate_invalid', row: 2, field: 'plate', value: date }],
    });
  },
);
