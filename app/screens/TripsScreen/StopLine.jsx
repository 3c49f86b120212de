import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.jsx';
import Column from '../../components/Column.jsx';
import Icon from '../../components/Icon.jsx';
import Row from '../../components/Row.jsx';
import { palette, radii, spacing, tones } from '../../constants/theme.js';
import { getShortPlaceName } from '../../domain/trips/places.js';

const MAX_LABEL_COUNT = 3;

/** The stops as dots on a line. Above three stops, those between the ends are only counted. */
const StopLine = ({ stops, isMuted }) => {
  const { t } = useTranslation();
  const { solid, border } = tones[isMuted ? 'neutral' : 'accent'];

  if (stops.length === 1) {
    return (
      <Row gap={6}>
        <Icon name="location" size={18} color={solid} />
        <AppText numberOfLines={1} style={styles.label}>
          {stops[0].address}
        </AppText>
      </Row>
    );
  }

  const names = stops.map(getShortPlaceName);
  const labels =
    stops.length > MAX_LABEL_COUNT
      ? [names[0], t('trips.moreStops', { count: stops.length - 2 }), names.at(-1)]
      : names;
  const alignments = labels.length === MAX_LABEL_COUNT ? ['left', 'center', 'right'] : ['left', 'right'];

  return (
    <Column gap={spacing.xs}>
      <Row gap={0}>
        {stops.map((stop, index) => (
          <Fragment key={stop.id}>
            {index > 0 && <View style={[styles.line, { backgroundColor: border }]} />}
            <View
              style={[
                styles.dot,
                { borderColor: solid },
                index === stops.length - 1 && { backgroundColor: solid },
              ]}
            />
          </Fragment>
        ))}
      </Row>
      <Row gap={spacing.xs} align="flex-start">
        {labels.map((label, index) => (
          <AppText
            key={alignments[index]}
            variant="small"
            color={palette.text}
            numberOfLines={1}
            align={alignments[index]}
            style={styles.label}
          >
            {label}
          </AppText>
        ))}
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  dot: { width: 11, height: 11, borderRadius: radii.pill, borderWidth: 2 },
  line: { flex: 1, height: 2 },
  label: { flex: 1 },
});

export default StopLine;
