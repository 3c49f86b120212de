import AppText from '../../components/AppText.jsx';
import Column from '../../components/Column.jsx';
import Icon from '../../components/Icon.jsx';
import Row from '../../components/Row.jsx';

/** One rule or exemption. `children` are its lines of text. */
const SectionItem = ({ icon, title, children }) => (
  <Row gap={10} align="flex-start" accessible>
    <Icon name={icon} size={24} />
    <Column gap={2} isFlexible>
      {Boolean(title) && <AppText weight="semiBold">{title}</AppText>}
      {children}
    </Column>
  </Row>
);

export default SectionItem;
