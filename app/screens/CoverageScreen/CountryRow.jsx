import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import ListRow from '../../components/ListRow.jsx';
import { palette, radii } from '../../constants/theme.js';

const CountryRow = ({ country: { code, name, zoneCount } }) => {
  const { t } = useTranslation();
  return (
    <View accessible>
      <ListRow
        leading={
          <View aria-hidden style={styles.code}>
            <AppText variant="small" weight="semiBold" color={palette.accent} allowFontScaling={false}>
              {code}
            </AppText>
          </View>
        }
        title={name}
        value={t('coverage.zoneCount', { count: zoneCount })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  code: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: palette.accentTint,
  },
});

export default CountryRow;
