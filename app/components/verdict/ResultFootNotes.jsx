import { spacing } from '../../constants/theme.js';
import Column from '../Column.jsx';
import DataAgeLabel from '../DataAgeLabel.jsx';
import Disclaimer from '../Disclaimer.jsx';

/** The data's age and the disclaimer, at the end of a list of verdicts. */
const ResultFootNotes = () => (
  <Column gap={spacing.sm}>
    <DataAgeLabel />
    <Disclaimer />
  </Column>
);

export default ResultFootNotes;
