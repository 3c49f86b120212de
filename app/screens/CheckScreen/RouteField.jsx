import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import FieldFrame from '../../components/FieldFrame.jsx';
import IconButton from '../../components/IconButton.jsx';
import ListRow from '../../components/ListRow.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import { palette } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.jsx';
import { MAX_GPX_BYTES, MAX_GPX_MEGABYTES, parseGpx } from '../../domain/trips/gpx.js';
import { createRoute, getLineLength } from '../../domain/trips/route.js';
import { useFormat } from '../../hooks/useFormat.js';

/** Attaches a GPX file, which is read on the device, as the form's `route`. */
const RouteField = ({ control, onAttach }) => {
  const { t } = useTranslation();
  const { files } = useServices();
  const { formatDistance } = useFormat();
  const { field } = useController({ control, name: 'route' });
  const [isReading, setIsReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const route = field.value;

  const attachRoute = async () => {
    setErrorMessage(null);
    try {
      const file = await files.pickTextFile({ maxBytes: MAX_GPX_BYTES });
      if (!file) return;
      setIsReading(true);
      const line = await parseGpx(file.text);
      const newRoute = createRoute({ ...line, name: line.name || file.name.replace(/\.gpx$/i, '') });
      field.onChange(newRoute);
      onAttach(newRoute);
    } catch (error) {
      setErrorMessage(
        t([`check.routeError.${error.code}`, 'errors.unknown'], {
          megabytes: MAX_GPX_MEGABYTES,
          ...error.details,
        }),
      );
    } finally {
      setIsReading(false);
    }
  };

  const rowProps = route
    ? {
        title: route.name || t('check.route.title'),
        subtitle: formatDistance(getLineLength(route.points)),
        accessory: (
          <IconButton
            icon="close"
            size={20}
            label={t('check.route.remove')}
            onPress={() => field.onChange(null)}
          />
        ),
      }
    : {
        title: t('check.route.attach'),
        subtitle: t('check.route.attachHint', { megabytes: MAX_GPX_MEGABYTES }),
        onPress: attachRoute,
      };

  return (
    <FieldFrame label={t('check.route.title')} error={errorMessage}>
      <RowGroup variant="outlined">
        {isReading ? (
          <ListRow
            icon="git-branch-outline"
            title={t('check.route.reading')}
            accessory={<ActivityIndicator color={palette.accent} />}
          />
        ) : (
          <ListRow icon="git-branch-outline" {...rowProps} />
        )}
      </RowGroup>
    </FieldFrame>
  );
};

export default RouteField;
