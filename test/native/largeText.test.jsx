import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import ListRow from '../../app/components/ListRow.jsx';

function renderRow(fontScale) {
  Dimensions.set({ window: { width: 360, height: 740, scale: 2, fontScale } });
  render(<ListRow title="Language" value="English" />);
  return screen.getByText('English');
}

test('the value of a row shares its line with the title', () => {
  expect(renderRow(1)).toHaveStyle({ textAlign: 'right' });
});

test('with large text, the value of a row moves under the title', () => {
  expect(renderRow(2)).not.toHaveStyle({ textAlign: 'right' });
});
