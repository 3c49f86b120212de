import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.jsx';
import { sortByPosition } from '../../domain/ruleTimeline.js';
import { useFormat } from '../../hooks/useFormat.js';
import { describeVehicleScope } from '../../locales/ruleText.js';
import CollapsibleSection from './CollapsibleSection.jsx';
import SectionItem from './SectionItem.jsx';

const ExemptionSection = ({ exemptions }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <CollapsibleSection
      icon="document-text-outline"
      title={t('zone.exemptions.title')}
      itemCount={exemptions.length}
    >
      {exemptions.length === 0 && <AppText variant="small">{t('zone.exemptions.none')}</AppText>}
      {sortByPosition(exemptions).map(
        ({ id, description, applies_to_classes: classes, vehicle_filters: filters }) => (
          <SectionItem
            key={id}
            icon="document-text-outline"
            title={classes.length > 0 && describeVehicleScope({ classes, filters }, { t, format })}
          >
            <AppText variant="small">{description}</AppText>
          </SectionItem>
        ),
      )}
    </CollapsibleSection>
  );
};

export default ExemptionSection;
