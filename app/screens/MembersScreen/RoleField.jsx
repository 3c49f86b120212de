import { useTranslation } from 'react-i18next';
import FieldFrame from '../../components/FieldFrame.jsx';
import SegmentedControl from '../../components/SegmentedControl.jsx';

const ROLES = ['driver', 'manager'];

const RoleField = ({ value, onChange, error }) => {
  const { t } = useTranslation();
  const label = t('members.invite.role');
  return (
    <FieldFrame label={label} hint={t(`members.invite.roleHint.${value}`)} error={error}>
      <SegmentedControl
        label={label}
        options={ROLES.map((role) => ({ value: role, title: t(`common.role.${role}`) }))}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
};

export default RoleField;
