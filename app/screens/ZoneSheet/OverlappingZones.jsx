import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import Column from '../../components/Column.jsx';
import RowGroup from '../../components/RowGroup.jsx';
import SectionLabel from '../../components/SectionLabel.jsx';
import ZoneRow from '../../components/ZoneRow.jsx';
import { spacing } from '../../constants/theme.js';

const OverlappingZones = ({ overlaps, onOpenZone }) => {
  const { t } = useTranslation();
  if (overlaps.length === 0) return null;
  return (
    <Column gap={spacing.sm}>
      <SectionLabel title={t('zone.overlapping')} />
      <RowGroup variant="outlined">
        {overlaps.map((overlap) => (
          <ZoneRow key={overlap.zone.id} {...overlap} onPress={() => onOpenZone(overlap.zone.id)} />
        ))}
      </RowGroup>
      <AppText variant="caption">{t('zone.overlappingHint')}</AppText>
    </Column>
  );
};

export default OverlappingZones;
