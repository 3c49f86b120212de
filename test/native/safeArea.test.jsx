import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { FlatList, StyleSheet, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Screen from '../../app/components/Screen.jsx';
import { scrollBodyProps } from '../../app/components/ScrollBody.jsx';
import { spacing } from '../../app/constants/theme.js';
import '../../app/locales/i18n.js';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function getListPadding(screenProps) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <NavigationContainer>
        <Screen title="Trips" {...screenProps}>
          <FlatList {...scrollBodyProps} testID="list" data={[]} />
        </Screen>
      </NavigationContainer>
    </SafeAreaInsetsContext>,
  );
  return StyleSheet.flatten(screen.getByTestId('list').props.contentContainerStyle).paddingBottom;
}

test('the last row of a list scrolls clear of the home bar', () => {
  expect(getListPadding()).toBe(spacing.lg + INSETS.bottom);
});

test('a list above a footer leaves no room for the home bar', () => {
  expect(getListPadding({ footer: <Text>Add</Text> })).toBe(spacing.lg);
});
