import { screen } from '@testing-library/react-native';
import { FileError } from '../../app/domain/fileError.js';
import { buildContract } from '../support/builders.js';
import { syncApp } from '../support/renderApp.jsx';
import { fillField, renderSection, selectOption } from '../support/screenSteps.js';

const HEADER = 'Plate\tClass\tEuro\tFuel\tGross weight';

async function previewCells(lines, options) {
  const app = await renderSection('Vehicles', options);
  await app.press('Import a spreadsheet');
  fillField('Or paste cells', lines.join('\n'));
  await app.press('Preview pasted cells');
  return app;
}

test('the user assigns an unknown column and the date order, then imports', async () => {
  const { api, press, runtime, user } = await previewCells([
    'Plate\tClass\tEuro\tFuel\tÖssztömeg\tFirst registered',
    'TR 1\ttruck\t6\tdiesel\t18\t01/03/2012',
  ]);

  await selectOption(user, 'Gross weight', 'Össztömeg');
  await user.press(screen.getByRole('radio', { name: 'Day/month' }));
  await press('Import 1 vehicle');
  await syncApp(runtime);

  expect(api.getRecords('vehicles')).toMatchObject([
    { plate: 'TR-1', gross_weight_t: 18, first_registered_on: '2012-03-01' },
  ]);
});

test('row errors and the tier limit are explained before saving', async () => {
  await previewCells(
    [HEADER, 'TR 1\tvan\t6\tdiesel\t3', 'TR 2\tvan\t6\tdiesel\t3', 'TR 3\tvan\t\tdiesel\t3'],
    { contract: buildContract({ tier: 'pro', vehicle_limit: 1 }) },
  );

  expect(screen.getByText('Emission standard: the cell is empty.')).toBeOnTheScreen();
  expect(screen.getByText(/^1 new vehicle does not fit/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 vehicle' })).toBeEnabled();
});

test('a file over the size limit is refused with the limit', async () => {
  const { press, services } = await renderSection('Vehicles');
  services.files.pickTextFile.mockRejectedValue(
    new FileError('file_too_large', 'File size exceeds maxBytes'),
  );

  await press('Import a spreadsheet');
  await press('Choose a CSV file');

  expect(screen.getByText(/larger than 2 MB/)).toBeOnTheScreen();
});
