import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import CredentialMark from '../../components/CredentialMark.jsx';
import FieldFrame, { fieldBoxStyles } from '../../components/FieldFrame.jsx';
import Icon from '../../components/Icon.jsx';
import ListRow from '../../components/ListRow.jsx';
import ModalSheet from '../../components/ModalSheet.jsx';
import Touchable from '../../components/Touchable.jsx';
import { palette, spacing } from '../../constants/theme.js';
import { getCredentialKey } from '../../domain/credentialState.js';
import { useCredentialDescriber } from '../../hooks/useCredentialDescriber.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import CredentialTypeList from './CredentialTypeList.jsx';

/** `value` is `{ kind, scheme_id, zone_id }` or null. */
const CredentialTypeField = ({ value, onChange, error }) => {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const describeCredential = useCredentialDescriber();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    name = t('credentials.choose'),
    country,
    purchaseUrl,
    leadTimeText,
  } = value ? describeCredential(value) : {};

  const selectType = (type) => {
    setIsSheetOpen(false);
    onChange(type);
  };

  return (
    <FieldFrame label={t('credentials.type')} error={error}>
      <Touchable
        label={`${t('credentials.type')}: ${name}`}
        onPress={() => setIsSheetOpen(true)}
        style={[fieldBoxStyles.box, styles.box, Boolean(error) && fieldBoxStyles.invalid]}
      >
        {value && <CredentialMark country={country} kind={value.kind} />}
        <AppText
          weight={value ? 'medium' : undefined}
          color={value ? palette.text : palette.textMuted}
          style={fieldBoxStyles.value}
        >
          {name}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {Boolean(purchaseUrl) && (
        <ListRow
          role="link"
          icon="cart-outline"
          title={t('credentials.officialSite')}
          subtitle={leadTimeText}
          trailingIcon="open-outline"
          onPress={() => openLink(purchaseUrl)}
        />
      )}
      {isSheetOpen && (
        <ModalSheet title={t('credentials.choose')} onClose={() => setIsSheetOpen(false)} hasOwnList>
          <CredentialTypeList selectedKey={value && getCredentialKey(value)} onSelect={selectType} />
        </ModalSheet>
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: { paddingVertical: spacing.sm },
});

export default CredentialTypeField;
