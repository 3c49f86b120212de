import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Collapsible from 'react-native-collapsible';
import Card from '../../components/Card.jsx';
import Divider from '../../components/Divider.jsx';
import ListRow from '../../components/ListRow.jsx';
import { spacing } from '../../constants/theme.js';

// react-native-collapsible is pinned to 1.6.1, because 1.6.2 gives a section that starts open no height.
const CollapsibleSection = ({ icon, title, itemCount, isInitiallyOpen = false, children }) => {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={String(itemCount)}
        trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      <Collapsible collapsed={!isOpen}>
        <View aria-hidden={!isOpen} style={styles.body}>
          <Card variant="muted" style={styles.card}>
            {children}
          </Card>
        </View>
      </Collapsible>
      <Divider />
    </>
  );
};

const styles = StyleSheet.create({
  body: { paddingBottom: spacing.md },
  card: { gap: spacing.lg, paddingHorizontal: spacing.md },
});

export default CollapsibleSection;
